import sortBy from 'lodash/sortBy.js';
import {updateAll} from '../db/lists.js';
import {batched} from '../db/batching/batched.js';

// Noting each use would make every read a write.
const NOTED_AFTER_MS = 60_000;
// A crash loses the notes that wait, and may cost a token no more than this.
const STORED_AT_ONCE_AFTER_MS = 60 * 60_000;

/** When each token was last used. Notes gather, and a chore stores them. */
export class DeviceUses {
  #db;
  #waiting = new Map();

  constructor(db) {
    this.#db = db;
  }

  async note(id, lastUsedAt, idleMs) {
    if (idleMs < NOTED_AFTER_MS) return;
    this.#waiting.set(id, {id, lastUsedAt});
    if (idleMs >= STORED_AT_ONCE_AFTER_MS) await this.store();
  }

  store() {
    return this.#storeWaiting(this.#db, this);
  }

  #storeWaiting = batched((db) => {
    const uses = sortBy([...this.#waiting.values()], 'id');
    this.#waiting.clear();
    return updateAll(db, 'devices', uses);
  });
}
