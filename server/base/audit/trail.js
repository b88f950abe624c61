import {LRUCache} from 'lru-cache';
import {newId} from '../core/ids.js';
import {insertAll} from '../db/lists.js';
import {batched} from '../db/batching/batched.js';

const REPEAT_MS = 10 * 60_000;

const insertEntries = batched((db, lots) =>
  insertAll(db, 'audit', lots.flat()),
);

export const recordAudit = ({db, account, now}, action, patientIds) =>
  insertEntries(
    db,
    patientIds.map((patientId) => ({
      id: newId(),
      patientId,
      accountId: account.id,
      deviceId: account.deviceId,
      action,
      at: now,
    })),
  );

/** Whether a record has had this id, which holds for a deleted one too. */
export const hasTrail = async (db, patientId) =>
  Boolean(
    await db
      .selectFrom('audit')
      .select('id')
      .where('patientId', '=', patientId)
      .limit(1)
      .executeTakeFirst(),
  );

/** Records reads. One device repeating one read makes an entry per ten minutes. */
export class ReadTrail {
  #recorded = new LRUCache({
    maxSize: 200_000,
    sizeCalculation: (patientIds) => patientIds.size + 1,
  });

  async record(ctx, action) {
    if (!ctx.audited.size) return;
    const period = Math.floor(Date.parse(ctx.now) / REPEAT_MS);
    const key = `${ctx.account.deviceId} ${action} ${period}`;
    const known = this.#recorded.get(key) ?? new Set();
    const fresh = [...ctx.audited].filter((id) => !known.has(id));
    if (!fresh.length) return;
    await recordAudit(ctx, action, fresh);
    this.#recorded.set(key, new Set([...known, ...fresh]));
  }
}
