// Runs the handlers of `heavy` reads on a second thread, where their time and
// memory are nobody else's. It starts when needed, and ends when left idle.
import {Worker} from 'node:worker_threads';
import debounce from 'lodash/debounce.js';
import pick from 'lodash/pick.js';
import pLimit from 'p-limit';
import {ApiError} from '../core/errors.js';

// An account has one turn, so there is room for another's beside it.
export const HEAVY_AT_ONCE = 2;
const HEAP_MB = 256;
const IDLE_MS = 5 * 60_000;
const CALL_FIELDS = ['account', 'params', 'query', 'record', 'patient', 'now'];

function errorFrom({status, code, message, details, ...rest}) {
  if (status) return new ApiError(status, code, message, details);
  return Object.assign(new Error(message), {code}, rest);
}

export class SideThread {
  #entry;
  #settings;
  #worker = null;
  #waiting = new Map();
  #lastId = 0;
  #inTurn = pLimit(HEAVY_AT_ONCE);

  /** `entry` is the module that calls `answerHeavyReads`. */
  constructor(entry, {onQuery: _onQuery, ...settings}) {
    this.#entry = entry;
    this.#settings = settings;
  }

  #start() {
    const worker = new Worker(this.#entry, {
      workerData: this.#settings,
      resourceLimits: {maxOldGenerationSizeMb: HEAP_MB},
    });
    worker.on('message', ({id, error, ...outcome}) => {
      const {resolve, reject} = this.#waiting.get(id);
      this.#waiting.delete(id);
      if (error) reject(errorFrom(error));
      else resolve(outcome);
      this.#closeWhenIdle();
    });
    worker.on('error', (error) => {
      this.#worker = null;
      for (const {reject} of this.#waiting.values()) reject(error);
      this.#waiting.clear();
    });
    return worker;
  }

  #ask(action, call) {
    const id = ++this.#lastId;
    this.#worker ??= this.#start();
    return new Promise((resolve, reject) => {
      this.#worker.postMessage({id, action, call});
      this.#waiting.set(id, {resolve, reject});
    });
  }

  /** Answers as `route.handle(ctx)` would, with bytes or a stream. */
  async handle(ctx, route) {
    const {headers, audited, bytes, file} = await this.#inTurn(() =>
      this.#ask(route.action, pick(ctx, CALL_FIELDS)),
    );
    ctx.reply.headers(headers);
    ctx.audit(audited);
    return bytes ?? file.createReadStream({start: 0});
  }

  #closeWhenIdle = debounce(() => this.#waiting.size || this.close(), IDLE_MS);

  async close() {
    this.#closeWhenIdle.cancel();
    const worker = this.#worker;
    this.#worker = null;
    await worker?.terminate();
  }
}
