import {sql} from 'kysely';
import {addMinutes} from '#domain/calendar.js';
import {insertOf, listQuery, listStatement} from '../db/lists.js';
import {batched} from '../db/batching/batched.js';
import {ApiError} from '../core/errors.js';

// Longer than a token's 30 days, so that an edit held through a 401 is still known.
const KEPT_MINUTES = 90 * 24 * 60;

const thisKey =
  ({account, idempotencyKey}) =>
  (where) =>
    where.and({accountId: account.id, key: idempotencyKey});

const keyRow = ({account, idempotencyKey, now}) => ({
  accountId: account.id,
  key: idempotencyKey,
  createdAt: now,
});

const KEY_COLUMNS = ['accountId', 'key', 'createdAt'];

const insertUnused = listQuery((db, keys) =>
  insertOf(db, keys, 'idempotencyKeys', KEY_COLUMNS)
    .onConflict((clash) => clash.doNothing())
    .returning('accountId'),
);

// Calls in one transaction never come from the same account.
const insertKeys = batched(async (db, calls) => {
  const rows = calls.filter((ctx) => ctx.idempotencyKey).map(keyRow);
  if (!rows.length) return calls.map(() => true);
  const inserted = await insertUnused(db, rows);
  const isNew = new Set(inserted.map(({accountId}) => accountId));
  return calls.map((ctx) => !ctx.idempotencyKey || isNew.has(ctx.account.id));
});

const upsertAnswers = listStatement((db, keys) =>
  insertOf(db, keys, 'idempotencyKeys', [...KEY_COLUMNS, 'answer']).onConflict(
    (clash) =>
      clash
        .columns(['accountId', 'key'])
        .doUpdateSet({answer: sql`excluded.answer`}),
  ),
);

const storeAnswers = batched(async (db, rows) => {
  await upsertAnswers(db, rows);
});

export const earlierUse = (db, call) =>
  db
    .selectFrom('idempotencyKeys')
    .select('answer')
    .where(thisKey(call))
    .executeTakeFirst();

/**
 * Returns the earlier use of the call's key, after waiting for one that is under
 * way. Calls without a key pass through here too, which keeps a group in step.
 */
export async function claimKey(ctx) {
  if (await insertKeys(ctx.db, ctx)) return null;
  return earlierUse(ctx.db, ctx);
}

export async function keepAnswer(ctx, answer) {
  if (!ctx.idempotencyKey) return;
  if (answer instanceof ApiError) {
    await ctx.db.deleteFrom('idempotencyKeys').where(thisKey(ctx)).execute();
  } else {
    await storeAnswers(ctx.db, {
      ...keyRow(ctx),
      answer: JSON.stringify(answer ?? null),
    });
  }
}

/** Empties the answers that name a patient, for every account that ever reached the record. Their keys stay used. */
export const eraseAnswersNaming = (db, {id, therapistId}) =>
  db
    .updateTable('idempotencyKeys')
    .set({answer: null})
    .where(
      'accountId',
      'in',
      db
        .selectFrom('audit')
        .select('accountId')
        .where('patientId', '=', id)
        .union(
          db
            .selectFrom('accounts')
            .select('id as accountId')
            .where('id', '=', therapistId),
        ),
    )
    .where(sql`cast(answer as text)`, 'like', `%"${id}"%`)
    .execute();

export const forgetOldKeys = (db, now) =>
  db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', addMinutes(now, -KEPT_MINUTES))
    .execute();
