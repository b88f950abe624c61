import {searchable} from '#domain/search.js';
import {newId} from '../../base/core/ids.js';

/** Adds an entry to a patient's timeline, or rewrites the entry with this id. */
export async function recordHistory(ctx, entry) {
  const {id = newId(), therapistId, patientId, kind, at = ctx.now} = entry;
  const content = {
    at,
    data: JSON.stringify(entry.data),
    searchText: searchable(entry.searchText ?? ''),
  };
  await ctx.db
    .insertInto('history')
    .values({id, therapistId, patientId, kind, serial: newId(), ...content})
    .onConflict((clash) =>
      clash
        .column('id')
        .doUpdateSet(content)
        // A client may choose an id, and must not reach another record with it.
        .where('history.patientId', '=', patientId),
    )
    .execute();
  ctx.changed(therapistId, 'patientHistory', patientId);
}

export async function eraseHistory({db}, {patient}) {
  await db.deleteFrom('history').where('patientId', '=', patient.id).execute();
}
