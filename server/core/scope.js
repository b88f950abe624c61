// Which caseload a call is about: its lock, its patient and its record.
import groupBy from 'lodash/groupBy.js';
import {together} from '../db/together.js';
import {notFound} from '../http/errors.js';

const recordsLinkedTo = (db, accountIds) =>
  db.selectFrom('patients').where('appUserId', 'in', accountIds);

const lockCaseloads = together(async (db, calls) => {
  const [{feed, id, role}] = calls;
  if (calls.length === 1 && role === 'therapist') {
    await feed.lock(id);
    return;
  }
  const accountIds = calls.map((call) => call.id);
  const own = db.selectFrom('feeds').where('therapistId', 'in', accountIds);
  const linked = recordsLinkedTo(db, accountIds);
  await feed.lockAll(
    own.select('therapistId').unionAll(linked.select('therapistId')),
  );
});

/** An account's records, the live one first and then the latest. */
const recordsOf = together(async (db, accountIds) => {
  const records = await recordsLinkedTo(db, accountIds)
    .selectAll()
    .orderBy('linkedAppUserId', (order) => order.asc().nullsLast())
    .orderBy('linkedAt', 'desc')
    .execute();
  const byAccount = groupBy(records, 'appUserId');
  return accountIds.map((id) => byAccount[id] ?? []);
});

/** Locks every caseload that holds records of this account. */
export const lockCaseloadOf = ({db, feed}, {id, role}) =>
  lockCaseloads(db, {feed, id, role});

export async function lockCaseload(ctx) {
  await lockCaseloadOf(ctx, ctx.account);
  ctx.isLocked = true;
  // The wait for the lock must not put this call before the one that held it.
  ctx.now = ctx.services.clock.now();
}

async function findRecord(ctx, {owns, finds}) {
  const record = await (owns ? ctx.own(owns) : ctx.db.selectFrom(finds))
    .selectAll()
    .where('id', '=', ctx.params.id)
    .executeTakeFirst();
  if (!record) throw notFound();
  return record;
}

async function findPatient(ctx, patientId) {
  const records = await recordsOf(ctx.db, ctx.account.id);
  // A link made since the lock was taken belongs to a later moment than this call.
  const isInScope = ({id, therapistId}) =>
    (!patientId || id === patientId) &&
    (!ctx.isLocked || ctx.feed.holds(therapistId));
  const patient = records.find(isInScope);
  if (patientId && !patient) throw notFound();
  return patient ?? null;
}

/** Sets `ctx.record` and, for a patient's token, `ctx.patient`. */
export async function loadScope(ctx, route) {
  if (route.owns || route.finds) ctx.record = await findRecord(ctx, route);
  let patientId =
    route.owns === 'patients' ? ctx.record.id : ctx.record?.patientId;
  if (ctx.account?.role === 'patient') {
    ctx.patient = await findPatient(ctx, patientId);
    patientId = ctx.patient?.id;
  }
  if (patientId) ctx.audit([patientId]);
}
