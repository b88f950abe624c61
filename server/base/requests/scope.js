// Which caseload a call is about: its lock, its patient and its record.
import {lookup} from '../db/rows.js';
import {batched} from '../db/batching/batched.js';
import {notFound} from '../core/errors.js';

const requestLocks = batched(async (_db, calls) => {
  const request = await calls[0].feed.request(
    calls.map(({account}) => account.id),
  );
  return calls.map(() => request);
});

/** An account's records, the live one first and then the latest. */
const recordsOf = lookup((db, {accountId}) =>
  db
    .selectFrom('patients')
    .selectAll()
    .where('appUserId', '=', accountId)
    .orderBy('linkedAppUserId', (order) => order.asc().nullsLast())
    .orderBy('linkedAt', 'desc'),
);

/** Asks for the caller's lock. `loadScope` reads behind it, and then waits for it. */
export async function requestLock(ctx) {
  ctx.lockRequest = await requestLocks(ctx.db, ctx);
}

async function findRecord(ctx, {owns, finds}) {
  const record = await (owns ? ctx.own(owns) : ctx.db.selectFrom(finds))
    .selectAll()
    .where('id', '=', ctx.params.id)
    .executeTakeFirst();
  if (!record) throw notFound();
  return record;
}

function patientAmong(records, ctx, patientId) {
  // A link made since the lock was taken belongs to a later moment than this call.
  const isInScope = ({id, therapistId}) =>
    (!patientId || id === patientId) &&
    (!ctx.lockRequest || ctx.feed.holds(therapistId));
  const patient = records.find(isInScope);
  if (patientId && !patient) throw notFound();
  return patient ?? null;
}

/** Sets `ctx.record` and, for a patient's token, `ctx.patient`. */
export async function loadScope(ctx, route) {
  const isPatient = ctx.account?.role === 'patient';
  const [records, record] = await Promise.all([
    isPatient && recordsOf(ctx.db, {accountId: ctx.account.id}),
    route.owns || route.finds ? findRecord(ctx, route) : undefined,
    ctx.lockRequest?.granted,
  ]);
  // The wait for the lock must not put this call before the one that held it.
  if (ctx.lockRequest) ctx.now = ctx.services.clock.now();
  ctx.record = record;
  let patientId =
    route.owns === 'patients' ? ctx.record.id : ctx.record?.patientId;
  if (isPatient) {
    ctx.patient = patientAmong(records, ctx, patientId);
    patientId = ctx.patient?.id;
  }
  if (patientId) ctx.audit([patientId]);
}
