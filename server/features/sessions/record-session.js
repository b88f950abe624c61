import {instantAt} from '#domain/calendar.js';
import {
  asOf,
  isStray,
  publishedPlans,
  withSession,
} from '#domain/care/index.js';
import {LONGEST_TEXT} from '#domain/fields.js';
import {painConcern} from '#domain/sessions/alerts.js';
import {commentAfter} from '#domain/sessions/comments.js';
import {newId} from '../../base/core/ids.js';
import {insertRow, lookup} from '../../base/db/rows.js';
import {conflict, invalid, notFound} from '../../base/core/errors.js';
import {signalSchedule} from '../patients/events.js';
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

const findItem = lookup((db, {planItemId, date, bout}) =>
  db
    .selectFrom('planItems')
    .leftJoin('sessions', (join) =>
      join
        .onRef('sessions.planItemId', '=', 'planItems.id')
        .on('sessions.date', '=', date)
        .on('sessions.bout', '=', bout),
    )
    .select(ITEM_COLUMNS.map((column) => `planItems.${column}`))
    .select(['planItems.patientId', 'sessions.id as sessionId'])
    .where('planItems.id', '=', planItemId),
);

/** `{item, patientId, sessionId}` of the bout that a report is about. */
export async function findBout(db, {planItemId, date, bout}) {
  const [row] = await findItem(db, {planItemId, date, bout});
  if (!row) return undefined;
  const {patientId, sessionId} = row;
  return {item: sessionItem(row), patientId, sessionId};
}

export const therapyEnded = () =>
  conflict('discharged', 'Therapy has ended. No session can be added.');

function checkDate({care}, item, date, today) {
  if (date > today) {
    throw invalid({date: `Use a date up to today, ${today}.`});
  }
  const {startDate} = publishedPlans(care).find(({id}) => id === item.planId);
  if (date < startDate) {
    throw invalid({date: `This plan starts on ${startDate}.`});
  }
}

// What the therapist enters, they have read.
const unreadSince = ({account, now}, comment) =>
  comment && account.role === 'patient' ? now : null;

async function insertSession(ctx, patient, {item}, report) {
  const {now} = ctx;
  const isLate = report.date !== todayOf(patient, now);
  const session = {
    id: newId(),
    therapistId: patient.therapistId,
    patientId: patient.id,
    at: isLate ? instantAt(patient.timeZone, report.date, '12:00') : now,
    recordedAt: now,
    enteredBy: ctx.account.role,
    ...UNREPORTED,
    ...report,
    unreadAt: unreadSince(ctx, report.comment),
    searchText: searchTextOf(item, report),
  };
  await insertRow(ctx.db, 'sessions', session);
  return {session, deviceRuns: []};
}

async function updateSession(ctx, _patient, {item, sessionId}, report) {
  const {db} = ctx;
  const earlier = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  const comment = commentAfter(earlier, report.comment);
  if (comment?.length > LONGEST_TEXT) {
    throw invalid({
      comment:
        'With the earlier comment, which is not read yet, this is too long.',
    });
  }
  const changes = {
    ...report,
    comment,
    searchText: searchTextOf(item, {...earlier, comment}),
    ...(comment !== earlier.comment && {
      unreadAt: unreadSince(ctx, comment) ?? earlier.unreadAt,
    }),
  };
  await db
    .updateTable('sessions')
    .set(changes)
    .where('id', '=', sessionId)
    .execute();
  const deviceRuns = await runsOf(db, [sessionId]);
  return {session: {...earlier, ...changes}, earlier, deviceRuns};
}

async function lastCompletedDate(db, patientId) {
  const latest = await db
    .selectFrom('sessions')
    .select('date')
    .where('patientId', '=', patientId)
    .where('done', '=', true)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.date ?? null;
}

async function careAfter({db}, patient, item, {session, earlier}, today) {
  const {date, bout, done} = session;
  const wasDone = earlier?.done ?? false;
  const lastCompletedOn =
    wasDone && !done ? await lastCompletedDate(db, patient.id) : undefined;
  const facts = {date, bout, done, wasDone, lastCompletedOn};
  return withSession(asOf(patient.care, today), item, facts, today);
}

/** Stores the session of one bout, or updates it. The caller stores the `care` that follows. */
export async function storeSession(ctx, patient, found, report) {
  const {item} = found;
  const today = todayOf(patient, ctx.now);
  checkDate(patient, item, report.date, today);

  const store = found.sessionId ? updateSession : insertSession;
  const stored = await store(ctx, patient, found, report);
  const {session, earlier, deviceRuns} = stored;
  const care = await careAfter(ctx, patient, item, stored, today);
  if (painConcern(session)) {
    const {painBefore, painAfter} = session;
    await raiseAlert(ctx, session, item, 'pain', {painBefore, painAfter});
  }
  if (session.unreadAt || earlier?.unreadAt) {
    ctx.changed(patient.therapistId, 'comment', session.id);
  }
  ctx.changed(patient.therapistId, 'patientSessions', patient.id);
  return {care, session: sessionView(session, {care, item, deviceRuns})};
}

async function ownBout(ctx) {
  const found = ctx.preloaded;
  if (found && found.patientId === ctx.patient?.id) return found;
  const formerRecord =
    found &&
    (await ctx
      .own('patients')
      .select('id')
      .where('id', '=', found.patientId)
      .executeTakeFirst());
  throw formerRecord
    ? therapyEnded()
    : notFound('That item is in none of your plans.');
}

export const preloadBout = (ctx) => findBout(ctx.db, ctx.readInput().body);

export async function recordSession(ctx) {
  const {patient, account, body} = ctx;
  const found = await ownBout(ctx);
  if (patient.linkedAppUserId !== account.id) throw therapyEnded();
  const {care, session} = await storeSession(ctx, patient, found, body);
  await changePatient(ctx, patient, {care});
  if (isStray(care, found.item, body.date)) signalSchedule(ctx, patient);
  return session;
}
