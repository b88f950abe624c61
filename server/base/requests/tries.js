// Limits are counted in the database, so they hold across restarts and processes.
import {sql} from 'kysely';
import {addMinutes} from '#domain/calendar.js';
import {tooManyTries} from '../core/errors.js';
import {hashSecret} from '../core/ids.js';

const keyOf = (limit, subject) => hashSecret(`${limit.name} ${subject}`);

/** Counts against `limit`, `{name, most, minutes}`. Says whether it still holds. */
export async function countTries({db, now}, limit, subject, amount = 1) {
  const resetsAt = addMinutes(now, limit.minutes);
  const isOver = sql`tries."resetsAt" <= ${now}`;
  const row = await db
    .insertInto('tries')
    .values({key: keyOf(limit, subject), count: amount, resetsAt})
    .onConflict((clash) =>
      clash.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 0 else tries.count end + ${amount}`,
        resetsAt: sql`case when ${isOver} then ${resetsAt} else tries."resetsAt" end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirst();
  return {isAllowed: row.count <= limit.most, resetsAt: row.resetsAt};
}

/** Counts a try, and refuses it past the limit. The stand-in has no such limits. */
export async function throttle(ctx, limit, subject, amount) {
  if (ctx.settings.standIn) return;
  const {isAllowed, resetsAt} = await countTries(ctx, limit, subject, amount);
  if (!isAllowed) throw tooManyTries(ctx.now, resetsAt);
}

export const clearTries = ({db}, limit, subject) =>
  db.deleteFrom('tries').where('key', '=', keyOf(limit, subject)).execute();
