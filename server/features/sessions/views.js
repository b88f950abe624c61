import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import uniq from 'lodash/uniq.js';
import {isExtra} from '#domain/care/index.js';
import {DOSE} from '#domain/plans/dose.js';
import {searchable} from '#domain/search.js';
import {ITEM_COLUMNS as PLAN_ITEM_COLUMNS, itemView} from '../plans/items.js';

/** What a session needs of its plan item, to show done against prescribed. */
export const ITEM_COLUMNS = [...PLAN_ITEM_COLUMNS, 'planId', 'position'];

const NO_DOSE = mapValues({...DOSE.exercise, ...DOSE.electro}, () => null);

/** What a session does not need of it. */
export const ITEM_GUIDANCE = new Set(['instructions', 'placement', 'videoUrl']);

export function sessionItem(row) {
  const item = omitBy(itemView(row), (_value, field) =>
    ITEM_GUIDANCE.has(field),
  );
  return {...NO_DOSE, ...item, planId: row.planId, position: row.position};
}

export const RUN_COLUMNS = [
  'id',
  'sessionId',
  'deviceSerial',
  'startedAt',
  'minutes',
  'peakMa',
  'aborted',
  'offPlan',
];

export const searchTextOf = (item, {comment, feedback}) =>
  searchable([item.name, comment, feedback].join(' '));

export function sessionView(row, {care, item, deviceRuns}) {
  const {therapistId, searchText, unreadAt, ...session} = row;
  return {
    ...session,
    extra: isExtra(care, item, row),
    item,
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
  const [itemById, patientById] = [
    keyBy(items.map(sessionItem), 'id'),
    keyBy(patients, 'id'),
  ];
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
