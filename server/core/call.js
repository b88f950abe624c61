// Runs one call to a route or socket event: its checks, lock, scope and trail.
import {recordAudit} from '../audit/trail.js';
import {ApiError, forbidden, notFound, unverified} from '../http/errors.js';
import {Context, transact} from './context.js';
import {claimKey, keepAnswer} from './idempotency.js';

export function checkRole({role, verified}, account) {
  if (![role].flat().includes(account.role)) throw forbidden();
  if (verified && account.role === 'therapist') {
    if (account.status !== 'verified') throw unverified();
  }
}

/** The record that a patient's token is about: the live one, else the latest. */
function recordOfPatient({db, account, params}, {owns}) {
  const records = db
    .selectFrom('patients')
    .where('appUserId', '=', account.id)
    .orderBy('linkedAppUserId', (order) => order.asc().nullsLast())
    .orderBy('linkedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1);
  if (!owns) return records;
  const owner = db
    .selectFrom(owns)
    .select(owns === 'patients' ? 'id' : 'patientId')
    .where('id', '=', params.id);
  return records.where('id', '=', owner);
}

async function lockCaseload(ctx, route) {
  const {id, role} = ctx.account;
  if (role === 'therapist') await ctx.lock(id);
  if (role === 'patient') {
    await ctx.feed.lockFound(recordOfPatient(ctx, route).select('therapistId'));
  }
  // The wait for the lock must not put this call before the one that held it.
  ctx.now = ctx.services.clock.now();
}

async function loadScope(ctx, route) {
  if (ctx.account?.role === 'patient') {
    const record = recordOfPatient(ctx, route).selectAll();
    ctx.patient = (await record.executeTakeFirst()) ?? null;
    if (ctx.patient) ctx.audit([ctx.patient.id]);
  }
  const {owns, finds} = route;
  if (!owns && !finds) return;
  ctx.record = await (owns ? ctx.own(owns) : ctx.db.selectFrom(finds))
    .selectAll()
    .where('id', '=', ctx.params.id)
    .executeTakeFirst();
  if (!ctx.record) throw notFound();
  const patientId = owns === 'patients' ? ctx.record.id : ctx.record.patientId;
  if (patientId) ctx.audit([patientId]);
}

// Scope comes first, so that a stranger hears 404 whatever they sent.
async function handleInScope(ctx, route) {
  await loadScope(ctx, route);
  return route.handle(Object.assign(ctx, ctx.readInput()));
}

export async function read(services, route, call) {
  const ctx = new Context(services, services.db, call);
  const answer = await handleInScope(ctx, route);
  await services.readTrail.record(ctx, route.action);
  return answer;
}

export async function write(services, route, call) {
  // Slow work, such as hashing or resizing, is done before any lock is held.
  const prepared = await route.prepare?.(
    new Context(services, services.db, {...call, ...call.readInput()}),
  );
  const answer = await transact(services, {...call, prepared}, async (ctx) => {
    const earlier = ctx.idempotencyKey && (await claimKey(ctx));
    if (earlier) return earlier.answer ?? undefined;
    if (ctx.account && route.lock !== false) await lockCaseload(ctx, route);
    const result = await handleInScope(ctx, route);
    if (ctx.idempotencyKey) await keepAnswer(ctx, result);
    await recordAudit(ctx, route.action, [...ctx.audited]);
    return result;
  });
  // A refusal that is returned, not thrown, keeps its writes: a counted wrong try.
  if (answer instanceof ApiError) throw answer;
  return answer;
}
