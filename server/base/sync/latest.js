import {sql} from 'kysely';
import groupBy from 'lodash/groupBy.js';

/** Each patient's last `count` rows of `select` in the order of `by`, newest first. */
export async function latestPerPatient(ctx, select, {by, count}) {
  const order = sql.join(by.map((column) => sql`${sql.ref(column)} desc`));
  const place = sql`row_number() over (partition by "patientId" order by ${order})`;
  const rows = await ctx.db
    .selectFrom(select.selectAll().select(place.as('place')).as('ranked'))
    .selectAll()
    .where('place', '<=', count)
    .orderBy('place')
    .execute();
  return groupBy(
    rows.map(({place, ...row}) => row),
    'patientId',
  );
}
