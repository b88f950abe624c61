import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import {isScheduled} from '#domain/care/index.js';
import {fold} from '#domain/search.js';

/** What a session needs of its plan item, to show done against prescribed. */
export const ITEM_COLUMNS = [
  'id',
  'planId',
  'type',
  'name',
  'side',
  'days',
  'sets',
  'reps',
  'holdSec',
  'mode',
  'freqHz',
  'pulseUs',
  'maxMa',
  'minutes',
];

export const RUN_COLUMNS = [
  'id',
  'sessionId',
  'deviceSerial',
  'startedAt',
  'minutes',
  'peakMa',
  'aborted',
];

export const searchTextOf = (item, {comment, feedback}) =>
  fold([item.name, comment, feedback].join(' '));

export function sessionView(row, {care, item, deviceRuns}) {
  const {therapistId, searchText, ...session} = row;
  return {
    ...session,
    extra: !isScheduled(care, item, row.date),
    item: pick(item, ITEM_COLUMNS),
    deviceRuns,
  };
}

export const runsOf = (db, sessionIds) =>
  db
    .selectFrom('deviceRuns')
    .select(RUN_COLUMNS)
    .where('sessionId', 'in', sessionIds)
    .orderBy('startedAt')
    .execute();

/** Sessions of the given patients as the API shows them, in two more queries. */
export async function sessionViews(db, rows, patients) {
  if (rows.length === 0) return [];
  const items = await db
    .selectFrom('planItems')
    .select(ITEM_COLUMNS)
    .where('id', 'in', uniq(rows.map(({planItemId}) => planItemId)))
    .execute();
  const runs = await runsOf(
    db,
    rows.map(({id}) => id),
  );
  const [itemById, patientById] = [keyBy(items, 'id'), keyBy(patients, 'id')];
  const runsBySession = groupBy(runs, 'sessionId');
  return rows.map((row) =>
    sessionView(row, {
      care: patientById[row.patientId].care,
      item: itemById[row.planItemId],
      deviceRuns: runsBySession[row.id] ?? [],
    }),
  );
}

export async function viewOfSession(db, row) {
  const patients = await db
    .selectFrom('patients')
    .select(['id', 'care'])
    .where('id', '=', row.patientId)
    .execute();
  const [view] = await sessionViews(db, [row], patients);
  return view;
}
