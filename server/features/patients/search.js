// A caseload is searched in sections, by the first letter of the name.
import {sql} from 'kysely';
import {
  addToSections,
  eraseSections,
  searchBySeries,
} from '../../base/db/search-sections.js';

export const makeFindable = (db, therapistId, patients) =>
  addToSections(
    db,
    {ownerId: therapistId, series: 'patients'},
    patients.map(({sortName: [start = ''], searchText}) => ({
      start,
      searchText,
    })),
  );

/** Builds the sections anew, since any of them may hold the record's former words. */
export async function eraseFromSearch(ctx, {patient}) {
  const others = await ctx
    .own('patients')
    .select(['sortName', 'searchText'])
    .where('id', '<>', patient.id)
    .execute();
  await eraseSections(ctx.db, patient.therapistId);
  await makeFindable(ctx.db, patient.therapistId, others);
}

/** A condition on the caller's patients: they hold every word of `query`. */
export async function patientsMatching({db, account}, query) {
  const list = {ownerId: account.id, orderedBy: 'sortName'};
  const [found] = await searchBySeries(db, list, query);
  return found?.condition ?? sql`false`;
}
