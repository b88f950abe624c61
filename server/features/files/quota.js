import {sql} from 'kysely';
import {ApiError} from '../../base/core/errors.js';

const MB = 1024 * 1024;
const GB = 1024 * MB;

/** Anyone can register, so an account that nobody has vouched for gets little. */
async function quotaOf({db, account, settings}) {
  const {id, role, therapistId} = account;
  if (role === 'reviewer') return {bytes: Infinity};
  if (role === 'patient') {
    return therapistId
      ? {bytes: GB, words: '1 GB'}
      : {bytes: 100 * MB, words: '100 MB'};
  }
  // Under a new review they still treat, and may need to upload another licence photo.
  const {wasVerified} = await db
    .selectFrom('accounts')
    .select('wasVerified')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!wasVerified) {
    const words = '100 MB until its credentials are verified';
    return {bytes: 100 * MB, words};
  }
  const {fileQuotaGb} = settings;
  return {bytes: fileQuotaGb * GB, words: `${fileQuotaGb} GB`};
}

/** Refuses if `more` bytes would not fit. A discarded file counts until its bytes go. */
export async function requireRoomFor(ctx, more = 0) {
  const {bytes, words} = await quotaOf(ctx);
  const {used} = await ctx.db
    .selectFrom('files')
    .select(sql`sum(bytes) + coalesce(sum("thumbnailBytes"), 0)`.as('used'))
    .where('ownerId', '=', ctx.account.id)
    .executeTakeFirst();
  if ((used ?? 0) + more <= bytes) return;
  const message = `There is no room for this file. This account may keep ${words}.`;
  throw new ApiError(413, 'quota', message);
}
