// Comments can be long and many, so a journal is weighed before it is read.
import {sql} from 'kysely';
import {addDays} from '#domain/calendar.js';
import {listQuery, parameter} from '../../base/db/lists.js';

// About what a session takes in JSON, besides its texts.
const FIGURES_LENGTH = 250;

const dayLengths = listQuery((db, patientIds) =>
  db
    .selectFrom('sessions')
    .select(['patientId', 'date'])
    .select(
      sql`cast(sum(${sql.lit(FIGURES_LENGTH)} + coalesce(length(comment), 0)
        + coalesce(length(feedback), 0)) as integer)`.as('length'),
    )
    .where(patientIds.has('patientId'))
    .where('date', '>=', parameter('from'))
    .where('date', '<=', parameter('to'))
    .groupBy(['patientId', 'date'])
    .orderBy('date', 'desc'),
);

/** For each patient whose period takes more than `most` characters, the first day from which it does not. */
export async function laterStarts(db, patientIds, period, most) {
  const lengths = {};
  const starts = {};
  for (const day of await dayLengths(db, patientIds, period)) {
    const {patientId, date, length} = day;
    lengths[patientId] = (lengths[patientId] ?? 0) + length;
    if (lengths[patientId] > most) starts[patientId] ??= addDays(date, 1);
  }
  return starts;
}
