import groupBy from 'lodash/groupBy.js';
import {addDays, dateIn} from '#domain/calendar.js';
import {publishedPlans} from '#domain/care/index.js';
import {progressOf} from '#domain/progress/index.js';
import {tooLarge} from '../../base/core/errors.js';
import {listQuery, parameter} from '../../base/db/lists.js';
import {itemView} from '../plans/items.js';
import {laterStarts} from './journal-size.js';
import {ITEM_COLUMNS, ITEM_GUIDANCE, RUN_COLUMNS} from './views.js';

// Two weeks in any patient's zone, which can be a day behind UTC.
const SYNCED_DAYS = 14;
// A phone takes a record of about 1 MB.
const MOST_SYNCED_CHARACTERS = 300_000;
const MOST_CHARACTERS = 15_000_000;
const NO_END = '9999-12-31';

const UNSENT = new Set(['patientId', 'planId']);

function withoutNulls(record, leftOut) {
  const kept = {};
  for (const field in record) {
    if (record[field] !== null && !leftOut.has(field))
      kept[field] = record[field];
  }
  return kept;
}

function compactSession(row, runs = []) {
  const session = withoutNulls(row, UNSENT);
  session.deviceRuns = runs.map(({sessionId, ...run}) => run);
  return session;
}

const compactItem = (row) =>
  Object.assign(withoutNulls(itemView(row), ITEM_GUIDANCE), {
    planId: row.planId,
    position: row.position,
  });

const inPeriod = (db, patientIds) =>
  db
    .selectFrom('sessions')
    .where(patientIds.has('sessions.patientId'))
    .where('date', '>=', parameter('from'))
    .where('date', '<=', parameter('to'));

// Told how many patients there are, PostgreSQL reads the joined tables whole.
const withPlanIn = (db, patientIds) =>
  inPeriod(db, patientIds)
    .innerJoin('planItems', 'planItems.id', 'sessions.planItemId')
    .select('planId')
    .orderBy('date', 'desc')
    .orderBy('sessions.id', 'desc');

const FIGURES = [
  'id',
  'patientId',
  'planItemId',
  'date',
  'bout',
  'done',
  'painBefore',
  'painAfter',
  'overCurrent',
];

const PARTICULARS = [
  'at',
  'recordedAt',
  'enteredBy',
  'setsDone',
  'repsDone',
  'comment',
  'feedback',
  'feedbackAt',
];

const readerOf = (columns) =>
  listQuery((db, patientIds) =>
    withPlanIn(db, patientIds).select(
      columns.map((column) => `sessions.${column}`),
    ),
  );

const sessionsIn = readerOf([...FIGURES, ...PARTICULARS]);

// Years of comments would not fit in memory, and progress shows none.
const figuresIn = readerOf(FIGURES);

const runsIn = listQuery((db, patientIds) =>
  inPeriod(db, patientIds)
    .innerJoin('deviceRuns', 'deviceRuns.sessionId', 'sessions.id')
    .select(RUN_COLUMNS.map((column) => `deviceRuns.${column}`))
    .orderBy('startedAt'),
);

function planIdsOf(care, sessions, {from, to}) {
  const used = new Set(sessions.map(({planId}) => planId));
  return publishedPlans(care)
    .filter(
      ({id, startDate, runsUntil}) =>
        used.has(id) || (startDate <= to && runsUntil >= from),
    )
    .map(({id}) => id);
}

/** Each patient's journal of a period, in three queries however many they are. */
export async function journalsOf(
  db,
  patients,
  {from, to = NO_END},
  read = sessionsIn,
) {
  const ids = patients.map(({id}) => id);
  const sessions = await read(db, ids, {from, to});
  const runs = await runsIn(db, ids, {from, to});

  const sessionsByPatient = groupBy(sessions, 'patientId');
  const wanted = patients.map(({id, care}) => {
    const rows = sessionsByPatient[id] ?? [];
    return {id, rows, planIds: planIdsOf(care, rows, {from, to})};
  });
  const planIds = wanted.flatMap((each) => each.planIds);
  const items = planIds.length
    ? await db
        .selectFrom('planItems')
        .select(ITEM_COLUMNS)
        .where('planId', 'in', planIds)
        .orderBy('position')
        .execute()
    : [];

  const itemsByPlan = groupBy(items, 'planId');
  const runsBySession = groupBy(runs, 'sessionId');
  return wanted.map((each) => ({
    id: each.id,
    from,
    items: each.planIds.flatMap((id) => itemsByPlan[id].map(compactItem)),
    sessions: each.rows.map((row) =>
      compactSession(row, runsBySession[row.id]),
    ),
  }));
}

export async function progressOfPatient(db, patient, period) {
  const [journal] = await journalsOf(db, [patient], period, figuresIn);
  const followUps = await db
    .selectFrom('followUps')
    .select(['date', 'painScore', 'enteredInErrorAt'])
    .where('patientId', '=', patient.id)
    .where('date', '>=', period.from)
    .where('date', '<=', period.to)
    .execute();
  return progressOf(patient.care, {...journal, followUps}, period);
}

export async function readJournal({db, record, query}) {
  const starts = await laterStarts(db, [record.id], query, MOST_CHARACTERS);
  if (starts[record.id]) {
    throw tooLarge('These days hold too much text. Ask for fewer of them.');
  }
  const [journal] = await journalsOf(db, [record], query);
  return journal;
}

/**
 * It stays complete from `from` on, since every session and plan marks it
 * changed. `readAt` tells the phone that older days may have changed too.
 * A long one goes without its oldest days, which the phone then asks for.
 */
export async function syncedJournals(ctx, ids) {
  const patients = await ctx
    .own('patients')
    .select(['id', 'care'])
    .where('id', 'in', ids)
    .execute();
  const from = addDays(dateIn('UTC', ctx.now), -SYNCED_DAYS);
  const period = {from, to: NO_END};
  const starts = await laterStarts(ctx.db, ids, period, MOST_SYNCED_CHARACTERS);
  const byStart = groupBy(patients, ({id}) => starts[id] ?? from);
  const journals = [];
  for (const [start, some] of Object.entries(byStart)) {
    journals.push(...(await journalsOf(ctx.db, some, {from: start})));
  }
  return journals.map((journal) => ({...journal, readAt: ctx.now}));
}
