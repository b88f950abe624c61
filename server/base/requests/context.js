import {setTimeout as sleep} from 'node:timers/promises';
import {isDeadlock, isLockTimeout} from '../db/portable.js';
import {TIME_LIMITS} from '../db/time-limits.js';
import {EVERY_THERAPIST} from '../live/live.js';
import {Feed} from '../sync/feed.js';

/** What a handler that only reads is given. */
export class Context {
  constructor(services, db, call) {
    this.services = services;
    this.settings = services.settings;
    this.db = db;
    this.now = services.clock.now();
    this.audited = new Set();
    Object.assign(this, call);
  }

  /** A select of `table`, narrowed to the caller's own rows. */
  own(table) {
    const rows = this.db.selectFrom(table);
    if (this.account.role === 'therapist') {
      return rows.where(`${table}.therapistId`, '=', this.account.id);
    }
    return rows.where(
      `${table}.${table === 'patients' ? 'id' : 'patientId'}`,
      'in',
      this.db
        .selectFrom('patients')
        .select('id')
        .where('appUserId', '=', this.account.id),
    );
  }

  /** Names patients for the audit trail, where the route's record does not. */
  audit(patientIds) {
    for (const id of patientIds) this.audited.add(id);
  }
}

/** What a handler inside a transaction is given. */
class WriteContext extends Context {
  constructor(
    services,
    db,
    call,
    {feed = new Feed(db), frames = [], lastSteps = []} = {},
  ) {
    super(services, db, call);
    this.feed = feed;
    this.frames = frames;
    this.lastSteps = lastSteps;
  }

  /** The context of another call in this same transaction. */
  sharedWith(call) {
    return new WriteContext(this.services, this.db, call, this);
  }

  /**
   * Locks a therapist's caseload, or those that hold a patient account. For a
   * therapist it returns a number that rises with each of their transactions,
   * which can order equal instants.
   */
  lock(accountId) {
    return this.feed.lock(accountId);
  }

  changed(therapistId, kind, id) {
    if (!(kind in this.services.registry.synced)) {
      throw new Error(`No feature syncs the kind "${kind}".`);
    }
    this.feed.mark(therapistId, kind, id);
  }

  emit(accountId, event, data = {}) {
    this.frames.push({to: accountId, event, data});
  }

  /** In a burst of frames with one `key`, only the first and the last are sent. */
  emitToTherapists(event, data, {key} = {}) {
    this.frames.push({to: EVERY_THERAPIST, event, data, key});
  }

  /** Runs `step` between the commit and the answer. Its failure is only logged. */
  afterCommit(step) {
    this.lastSteps.push(step);
  }

  async announce(name, payload) {
    for (const listener of this.services.registry.listeners[name] ?? []) {
      await listener(this, payload);
    }
  }
}

async function transactOnce(services, call, work) {
  let ctx;
  const result = await services.db.transaction().execute(async (db) => {
    ctx = new WriteContext(services, db, call);
    const answer = await work(ctx);
    for (const id of await ctx.feed.write()) ctx.emit(id, 'changed');
    return answer;
  });
  services.live.publish(ctx.frames);
  for (const step of ctx.lastSteps) {
    await step().catch((error) => services.logError(error, 'after a commit'));
  }
  return result;
}

/** The `giveUpAt` of a transaction that is asked for now. */
export const lockDeadline = () => performance.now() + TIME_LIMITS.lockMs;

/**
 * Runs `work` in one transaction, and sends its socket frames once that commits.
 * If a lock is held elsewhere it runs again, until `giveUpAt`. Between tries it
 * holds no connection, so those that it does not concern go on.
 */
export async function transact(
  services,
  call,
  work,
  {giveUpAt = lockDeadline()} = {},
) {
  for (let pauseMs = 25; ; pauseMs = Math.min(pauseMs * 2, 1000)) {
    try {
      return await transactOnce(services, call, work);
    } catch (error) {
      const isAboutLock = isLockTimeout(error) || isDeadlock(error);
      if (!isAboutLock || performance.now() >= giveUpAt) throw error;
    }
    await sleep(pauseMs * (0.5 + Math.random()));
  }
}
