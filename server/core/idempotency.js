import {addMinutes} from '#domain/calendar.js';
import {ApiError} from '../http/errors.js';

// Longer than a token's 30 days, so that an edit held through a 401 is still known.
const KEPT_MINUTES = 90 * 24 * 60;

const thisKey =
  ({account, idempotencyKey}) =>
  (where) =>
    where.and({accountId: account.id, key: idempotencyKey});

/** Returns the earlier use of the key, after waiting for one that is under way. */
export async function claimKey(ctx) {
  const {db, account, idempotencyKey, now} = ctx;
  const {numInsertedOrUpdatedRows} = await db
    .insertInto('idempotencyKeys')
    .values({accountId: account.id, key: idempotencyKey, createdAt: now})
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows) return null;
  return db
    .selectFrom('idempotencyKeys')
    .select('answer')
    .where(thisKey(ctx))
    .executeTakeFirst();
}

export function keepAnswer(ctx, answer) {
  const query =
    answer instanceof ApiError
      ? ctx.db.deleteFrom('idempotencyKeys')
      : ctx.db
          .updateTable('idempotencyKeys')
          .set({answer: JSON.stringify(answer ?? null)});
  return query.where(thisKey(ctx)).execute();
}

export const forgetOldKeys = (db, now) =>
  db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', addMinutes(now, -KEPT_MINUTES))
    .execute();
