// Runs one call to a route or socket event: its checks, lock, scope and trail.
import {recordAudit} from '../audit/trail.js';
import {ApiError, forbidden, unverified} from '../core/errors.js';
import {inGroups} from '../db/batching/groups.js';
import {Context, transact} from './context.js';
import {claimKey, earlierUse, keepAnswer} from './idempotency.js';
import {loadScope, requestLock} from './scope.js';

export function checkRole({role}, account) {
  if (![role].flat().includes(account.role)) throw forbidden();
}

function checkVerified({verified}, account) {
  if (!verified || account.role !== 'therapist') return;
  if (account.status !== 'verified') throw unverified();
}

// Scope comes first, so that a stranger hears 404 whatever they sent.
async function handleInScope(ctx, route) {
  checkVerified(route, ctx.account);
  // A route's own first read shares a round trip with the lock and the scope.
  [ctx.preloaded] = await Promise.all([
    route.preload?.(ctx),
    loadScope(ctx, route),
  ]);
  return route.handle(Object.assign(ctx, ctx.readInput()));
}

/** Returns the function that answers a call to a route that only reads. */
export const readerOf = (services, route) => async (call) => {
  const ctx = new Context(services, services.db, call);
  const answer = await handleInScope(ctx, route);
  await services.readTrail.record(ctx, route.action);
  return answer;
};

async function writeOnce(ctx, route) {
  const earlier = await claimKey(ctx);
  if (earlier) return earlier.answer ?? undefined;
  if (ctx.account && route.lock !== false) await requestLock(ctx);
  const answer = await handleInScope(ctx, route);
  await keepAnswer(ctx, answer);
  if (ctx.audited.size) await recordAudit(ctx, route.action, [...ctx.audited]);
  return answer;
}

/**
 * Returns the function that answers a call to a route that writes. A `grouped`
 * route's calls interleave in one transaction, so the lock does not order them.
 */
export function writerOf(services, route) {
  const work = (ctx) => writeOnce(ctx, route);
  const commit = route.grouped
    ? inGroups((shared) => transact(services, {}, shared), work)
    : (call) => transact(services, call, work);
  return async (call) => {
    if (route.prepare && call.idempotencyKey) {
      const earlier = await earlierUse(services.db, call);
      if (earlier) return earlier.answer ?? undefined;
    }
    // Slow work, such as hashing or resizing, is done before any lock is held.
    call.prepared = await route.prepare?.(
      new Context(services, services.db, {...call, ...call.readInput()}),
    );
    const answer = await commit(call);
    // A refusal that is returned, not thrown, keeps its writes: a counted wrong try.
    if (answer instanceof ApiError) throw answer;
    return answer;
  };
}
