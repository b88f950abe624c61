// No account can take the server: its calls queue behind each other, so others
// wait for a few of them at most.
import {setImmediate as nextTick} from 'node:timers/promises';
import pLimit from 'p-limit';
import {ApiError} from '../core/errors.js';

const MOST_WAITING = 500;

const tooManyAtOnce = () =>
  new ApiError(429, 'too-many-tries', 'Too many requests at once. Try again.', {
    retryAfter: 1,
  });

/** For each key, a queue of which `atOnce` run. */
class Turns {
  #atOnce;
  #queues = new Map();

  constructor(atOnce) {
    this.#atOnce = atOnce;
  }

  isBusy(key) {
    return this.#queues.has(key);
  }

  async take(key, work) {
    const queue = this.#queues.get(key) ?? {run: pLimit(this.#atOnce), size: 0};
    if (queue.size >= MOST_WAITING) throw tooManyAtOnce();
    this.#queues.set(key, queue);
    queue.size++;
    try {
      // SQLite answers without yielding, and others' requests must be read meanwhile.
      return await queue.run(() => nextTick().then(work));
    } finally {
      if (--queue.size === 0) this.#queues.delete(key);
    }
  }

  /** Resolves once it has a turn, which it keeps until `ended` resolves. */
  hold(key, ended) {
    return new Promise((granted, refused) => {
      this.take(key, () => {
        granted();
        return ended;
      }).catch(refused);
    });
  }
}

/** All are by account, but `caseloads`, which is by therapist. */
export const createTurns = () => ({
  reads: new Turns(4),
  writes: new Turns(1),
  // Its writes would wait for its lock anyway, and here they hold no connection.
  caseloads: new Turns(1),
  largeBodies: new Turns(4),
  heavyReads: new Turns(1),
  heavyAnswers: new Turns(3),
});
