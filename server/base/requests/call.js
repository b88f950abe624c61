// Runs one call to a route or socket event: its checks, lock, scope and trail.
import {text} from 'node:stream/consumers';
import {recordAudit} from '../audit/trail.js';
import {ApiError, forbidden, unverified} from '../core/errors.js';
import {inGroups} from '../db/batching/groups.js';
import {isLockTimeout} from '../db/portable.js';
import {Context, lockDeadline, transact} from './context.js';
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
async function enterScope(ctx, route) {
  checkVerified(route, ctx.account);
  // A route's own first read shares a round trip with the lock and the scope.
  [ctx.preloaded] = await Promise.all([
    route.preload?.(ctx),
    loadScope(ctx, route),
  ]);
  Object.assign(ctx, ctx.readInput());
}

const inTurn = (turns, {account}, work) =>
  account ? turns.take(account.id, work) : work();

const isHeavy = ({heavy}, {query}) =>
  typeof heavy === 'function' ? heavy(query) : heavy;

async function readAside(ctx, route) {
  const {turns, sideThread} = ctx.services;
  await turns.heavyAnswers.hold(ctx.account.id, ctx.answerEnded());
  return inTurn(turns.heavyReads, ctx, () =>
    ctx.reply.raw.destroyed ? undefined : sideThread.handle(ctx, route),
  );
}

const NO_REPLY = {type() {}, headers() {}};

/** The text that the read `action` gives for `query`, for a write that keeps it. Call it in `prepare`. */
export async function textOfRead(ctx, action, query) {
  const {registry, turns, sideThread} = ctx.services;
  const route = registry.routes.find((each) => each.action === action);
  const read = Object.assign(Object.create(ctx), {query, reply: NO_REPLY});
  if (!isHeavy(route, read)) return route.handle(read);
  const bytes = await inTurn(turns.heavyReads, ctx, () =>
    sideThread.handle(read, route),
  );
  return text([bytes]);
}

/** Returns the function that answers a call to a route that only reads. */
export const readerOf = (services, route) => async (call) => {
  const ctx = new Context(services, services.db, call);
  const {answer, isAside} = await inTurn(
    services.turns.reads,
    call,
    async () => {
      await enterScope(ctx, route);
      if (isHeavy(route, ctx)) return {isAside: true};
      return {answer: await route.handle(ctx)};
    },
  );
  const sent = isAside ? await readAside(ctx, route) : answer;
  await services.readTrail.record(ctx, route.action);
  return sent;
};

async function writeOnce(ctx, route) {
  const earlier = await claimKey(ctx);
  if (earlier) return earlier.answer ?? undefined;
  if (ctx.account && route.lock !== false) await requestLock(ctx);
  await enterScope(ctx, route);
  const answer = await route.handle(ctx);
  await keepAnswer(ctx, answer);
  if (ctx.audited.size) await recordAudit(ctx, route.action, [...ctx.audited]);
  return answer;
}

const caseloadOf = ({account}) => account.therapistId ?? account.id;

/** A `grouped` route's calls interleave in one transaction, so the lock does not order them. */
function committerOf(services, route) {
  const {caseloads} = services.turns;
  const work = (ctx) => writeOnce(ctx, route);
  function alone(call, giveUpAt) {
    const commit = () => transact(services, call, work, {giveUpAt});
    if (!call.account || route.lock === false) return commit();
    return caseloads.take(caseloadOf(call), commit);
  }
  if (!route.grouped) return alone;

  const inGroup = inGroups(
    (shared) => transact(services, {}, shared, {giveUpAt: 0}),
    work,
  );
  // A caseload whose lock is taken waits by itself, and holds up no group.
  return async (call, giveUpAt) => {
    if (caseloads.isBusy(caseloadOf(call))) return alone(call, giveUpAt);
    try {
      return await inGroup(call, caseloadOf(call));
    } catch (error) {
      if (!isLockTimeout(error)) throw error;
      return alone(call, giveUpAt);
    }
  };
}

async function prepare(services, route, call) {
  const ctx = new Context(services, services.db, call);
  if (route.owns) await loadScope(ctx, route);
  return route.prepare(Object.assign(ctx, call.readInput()));
}

/** Returns the function that answers a call to a route that writes. */
export function writerOf(services, route) {
  const commit = committerOf(services, route);
  return async (call) => {
    if (route.prepare && call.idempotencyKey) {
      const earlier = await earlierUse(services.db, call);
      if (earlier) return earlier.answer ?? undefined;
    }
    // Slow work, such as hashing or resizing, is done before any lock is held.
    if (route.prepare) call.prepared = await prepare(services, route, call);
    const giveUpAt = lockDeadline();
    const answer = await inTurn(services.turns.writes, call, () =>
      commit(call, giveUpAt),
    );
    // A refusal that is returned, not thrown, keeps its writes: a counted wrong try.
    if (answer instanceof ApiError) throw answer;
    return answer;
  };
}
