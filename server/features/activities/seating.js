// Every write takes the activity's row first, so its seats change one request at a time.
import {promotionsDue, stateOnArrival} from '#domain/activities/seats.js';
import {phaseOf, reminderSeenOnArrival} from '#domain/activities/timing.js';
import {conflict, notFound} from '../../base/core/errors.js';
import {dropNews} from './news.js';
import {dropNotices, having, noticePromotion} from './notices.js';
import {seatsView} from './read.js';

/** Locks the row and returns it with the version that this write will have. */
export async function lockActivity(ctx, id) {
  const row = await ctx.db
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound());
  // A deadline may have passed during the wait for the lock.
  ctx.now = ctx.services.clock.now();
  return {...row, version: row.version + 1};
}

export function refuseIfCancelled(activity) {
  if (activity.cancelledAt) {
    throw conflict('cancelled', 'This activity was cancelled.');
  }
}

export const selectSignUps = (db, activityId) =>
  db.selectFrom('activitySignups').where('activityId', '=', activityId);

export const selectWaiting = (db, activityId) =>
  selectSignUps(db, activityId).where('state', '=', 'waiting');

export const therapistIdsOf = async (signUps) =>
  (await signUps.select('therapistId').execute()).map((row) => row.therapistId);

export function markChanged(ctx, activity, therapistIds) {
  for (const id of therapistIds) ctx.changed(id, 'myActivity', activity.id);
}

/** Stores the counts and the version, and any other `columns`. */
export async function saveSeats(ctx, activity, columns) {
  const {id, confirmed, waiting, version} = activity;
  await ctx.db
    .updateTable('activities')
    .set({...columns, confirmed, waiting, version})
    .where('id', '=', id)
    .execute();
  ctx.emitToTherapists('seats', seatsView(activity), {key: id});
}

/** Gives free seats to the first verified therapists in line, and returns the new counts. */
export async function fillSeats(ctx, activity) {
  const count = promotionsDue(activity, ctx.now);
  if (count === 0) return activity;
  const front = selectWaiting(ctx.db, activity.id)
    .innerJoin('accounts', 'accounts.id', 'therapistId')
    .select('therapistId')
    .where('accounts.status', '=', 'verified')
    .where('accounts.suspendedAt', 'is', null)
    .orderBy('arrivedIn')
    .limit(count);
  const promoted = await ctx.db
    .updateTable('activitySignups')
    .set({state: 'confirmed', changedIn: activity.version})
    .where('activityId', '=', activity.id)
    .where('therapistId', 'in', front)
    .returning('therapistId')
    .execute();
  const therapistIds = promoted.map((row) => row.therapistId);
  await noticePromotion(ctx, activity, therapistIds);
  return {
    ...activity,
    confirmed: activity.confirmed + promoted.length,
    waiting: activity.waiting - promoted.length,
  };
}

const keyOf = (activityId, therapistId) => having({activityId, therapistId});

const findSignUp = (db, activityId, therapistId) =>
  selectSignUps(db, activityId)
    .selectAll()
    .where('therapistId', '=', therapistId)
    .executeTakeFirst();

/** Changes what only the caller and the organiser see of a sign-up. */
export async function changeOwnSignUp(ctx, id, columns) {
  await ctx.db
    .updateTable('activitySignups')
    .set(columns)
    .where(keyOf(id, ctx.account.id))
    .execute();
  markChanged(ctx, {id}, [ctx.account.id]);
}

export async function signUp(ctx, id) {
  const {
    account,
    body: {note},
  } = ctx;
  const activity = await lockActivity(ctx, id);
  refuseIfCancelled(activity);
  if (await findSignUp(ctx.db, id, account.id)) {
    if (note !== undefined) await changeOwnSignUp(ctx, id, {note});
    return;
  }
  if (phaseOf(activity, ctx.now) !== 'open') {
    throw conflict('closed', 'Sign-up for this activity has closed.');
  }
  const state = stateOnArrival(activity);
  await ctx.db
    .insertInto('activitySignups')
    .values({
      activityId: id,
      therapistId: account.id,
      state,
      note: note ?? '',
      arrivedIn: activity.version,
      changedIn: activity.version,
      signedUpAt: ctx.now,
      reminderSeen: reminderSeenOnArrival(activity, ctx.now),
    })
    .execute();
  await dropNews(ctx, keyOf(id, account.id));
  await saveSeats(ctx, {...activity, [state]: activity[state] + 1});
  markChanged(ctx, activity, [account.id]);
}

/** Takes a therapist off a locked activity, and hands their seat on. */
export async function removeSignUp(ctx, activity, therapistId) {
  const key = keyOf(activity.id, therapistId);
  const gone = await ctx.db
    .deleteFrom('activitySignups')
    .where(key)
    .returningAll()
    .executeTakeFirst();
  if (!gone) return;
  await dropNotices(ctx, key);
  // A freed seat can move anyone in line, and a freed place only those behind it.
  const moving = await therapistIdsOf(
    selectWaiting(ctx.db, activity.id).$if(gone.state === 'waiting', (line) =>
      line.where('arrivedIn', '>', gone.arrivedIn),
    ),
  );
  const vacated = {...activity, [gone.state]: activity[gone.state] - 1};
  await saveSeats(ctx, await fillSeats(ctx, vacated));
  markChanged(ctx, activity, moving);
}

export async function withdraw(ctx, id) {
  const therapistId = ctx.account.id;
  const activity = await lockActivity(ctx, id);
  const own = await findSignUp(ctx.db, id, therapistId);
  if (!own) return;
  if (own.attended !== null) {
    throw conflict('marked', 'Your attendance has already been marked.');
  }
  await removeSignUp(ctx, activity, therapistId);
  await ctx.db
    .insertInto('activityWithdrawals')
    .values({activityId: id, therapistId})
    .onConflict((clash) => clash.doNothing())
    .execute();
  markChanged(ctx, activity, [therapistId]);
}
