import {instantAt} from '#domain/calendar.js';
import {
  publishedPlans,
  withCompletedSession,
  withUndoneSession,
} from '#domain/care/index.js';
import {painConcern} from '#domain/sessions/alerts.js';
import {newId} from '../../base/core/ids.js';
import {insertRow, lookup} from '../../base/db/rows.js';
import {conflict, invalid, notFound} from '../../base/core/errors.js';
import {changePatient, todayOf} from '../patients/store.js';
import {raiseAlert} from './alerts.js';
import {
  ITEM_COLUMNS,
  runsOf,
  searchTextOf,
  sessionItem,
  sessionView,
} from './views.js';

const UNREPORTED = {
  setsDone: null,
  repsDone: null,
  painBefore: null,
  painAfter: null,
  comment: null,
  overCurrent: false,
  feedback: null,
  feedbackAt: null,
};
const ITEM_FIELDS = ITEM_COLUMNS.map((column) => `planItems.${column}`);

const findItem = lookup((db, {planItemId, date}) =>
  db
    .selectFrom('planItems')
    .leftJoin('sessions', (join) =>
      join
        .onRef('sessions.planItemId', '=', 'planItems.id')
        .on('sessions.date', '=', date),
    )
    .select([...ITEM_FIELDS, 'planItems.patientId', 'sessions.id as sessionId'])
    .where('planItems.id', '=', planItemId),
);

const therapyEnded = () =>
  conflict('discharged', 'Therapy has ended. No session can be added.');

export async function preloadItem(ctx) {
  const {planItemId, date} = ctx.readInput().body;
  const [row] = await findItem(ctx.db, {planItemId, date});
  return (
    row && {
      ...sessionItem(row),
      patientId: row.patientId,
      sessionId: row.sessionId,
    }
  );
}

async function ownItem(ctx) {
  const item = ctx.preloaded;
  if (item && item.patientId === ctx.patient?.id) return item;
  const formerRecord =
    item &&
    (await ctx
      .own('patients')
      .select('id')
      .where('id', '=', item.patientId)
      .executeTakeFirst());
  throw formerRecord
    ? therapyEnded()
    : notFound('That item is in none of your plans.');
}

function checkAllowed({account, patient, body: {date}}, item, today) {
  if (patient.linkedAppUserId !== account.id) throw therapyEnded();
  if (date > today) {
    throw invalid({date: `Use a date up to today, ${today}.`});
  }
  const {startDate} = publishedPlans(patient.care).find(
    ({id}) => id === item.planId,
  );
  if (date < startDate) {
    throw invalid({date: `This plan starts on ${startDate}.`});
  }
}

async function insertSession({db, patient, body, now}, item, today) {
  const session = {
    id: newId(),
    therapistId: patient.therapistId,
    patientId: patient.id,
    at:
      body.date === today
        ? now
        : instantAt(patient.timeZone, body.date, '12:00'),
    recordedAt: now,
    ...UNREPORTED,
    ...body,
    searchText: searchTextOf(item, body),
  };
  await insertRow(db, 'sessions', session);
  return {session, wasDone: false, deviceRuns: []};
}

async function updateSession({db, body}, item) {
  const earlier = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', item.sessionId)
    .executeTakeFirstOrThrow();
  const session = {...earlier, ...body};
  await db
    .updateTable('sessions')
    .set({...body, searchText: searchTextOf(item, session)})
    .where('id', '=', session.id)
    .execute();
  const deviceRuns = await runsOf(db, [session.id]);
  return {session, wasDone: earlier.done, deviceRuns};
}

async function careAfter({db, patient}, item, {done, date}) {
  if (done) return withCompletedSession(patient.care, item, date);
  const latest = await db
    .selectFrom('sessions')
    .select('date')
    .where('patientId', '=', patient.id)
    .where('done', '=', true)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return withUndoneSession(patient.care, item, date, latest?.date ?? null);
}

/** Stores the one session of an item on a date, or updates it. */
export async function recordSession(ctx) {
  const {patient} = ctx;
  const item = await ownItem(ctx);
  const today = todayOf(patient, ctx.now);
  checkAllowed(ctx, item, today);

  const store = item.sessionId ? updateSession : insertSession;
  const {session, wasDone, deviceRuns} = await store(ctx, item, today);
  if (session.done !== wasDone) {
    const care = await careAfter(ctx, item, session);
    await changePatient(ctx, patient, {care});
  }
  if (painConcern(session)) {
    const {painBefore, painAfter} = session;
    await raiseAlert(ctx, session, item, 'pain', {painBefore, painAfter});
  }
  ctx.changed(patient.therapistId, 'patientSessions', patient.id);
  return sessionView(session, {care: patient.care, item, deviceRuns});
}
