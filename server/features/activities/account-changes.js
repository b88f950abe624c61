// What a change to an account does to the seats and places in line that it holds.
import {
  fillSeats,
  lockActivity,
  markChanged,
  removeSignUp,
  saveSeats,
  selectWaiting,
  therapistIdsOf,
} from './seating.js';

// In the order of their ids, so that two accounts' changes cannot deadlock.
const selectActivityIds = (db, therapistId) =>
  db
    .selectFrom('activitySignups')
    .select('activityId')
    .where('therapistId', '=', therapistId)
    .orderBy('activityId');

const maySit = ({status, suspendedAt}) => status === 'verified' && !suspendedAt;

/** A seat may have stayed free while this therapist could not take it. */
async function seatOnceVerified(ctx, {account, before}) {
  if (!maySit(account) || maySit(before)) return;
  const waitedFor = await selectActivityIds(ctx.db, account.id)
    .where('state', '=', 'waiting')
    .execute();
  for (const {activityId} of waitedFor) {
    const activity = await lockActivity(ctx, activityId);
    const line = await therapistIdsOf(selectWaiting(ctx.db, activityId));
    const filled = await fillSeats(ctx, activity);
    if (filled.waiting === activity.waiting) continue;
    await saveSeats(ctx, filled);
    markChanged(ctx, activity, line);
  }
}

async function resendJoiningLinks(ctx, {account, before}) {
  if (account.contactEndedAt === before.contactEndedAt) return;
  const signUps = await selectActivityIds(ctx.db, account.id).execute();
  for (const {activityId: id} of signUps) markChanged(ctx, {id}, [account.id]);
}

export async function followStanding(ctx, change) {
  await seatOnceVerified(ctx, change);
  await resendJoiningLinks(ctx, change);
}

export async function leaveEverything(ctx, {accountId}) {
  const signUps = await selectActivityIds(ctx.db, accountId).execute();
  for (const {activityId} of signUps) {
    await removeSignUp(ctx, await lockActivity(ctx, activityId), accountId);
  }
}
