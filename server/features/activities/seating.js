// Every write takes the activity's row first, so its seats change one request at a time.
import {promotionsDue, stateOnArrival} from '#domain/activities/seats.js';
import {phaseOf} from '#domain/activities/timing.js';
import {conflict, notFound} from '../../base/core/errors.js';
import {dropNotices, noticePromotion} from './notices.js';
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

/** Gives free seats to the front of the line, and returns the new counts. */
export async function fillSeats(ctx, activity) {
  const count = promotionsDue(activity, ctx.now);
  if (count === 0) return activity;
  const front = selectSignUps(ctx.db, activity.id)
    .select('therapistId')
    .where('state', '=', 'waiting')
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
    confirmed: activity.confirmed + count,
    waiting: activity.waiting - count,
  };
}

const ownSignUp = ({db, account}, activity) =>
  selectSignUps(db, activity.id)
    .selectAll()
    .where('therapistId', '=', account.id)
    .executeTakeFirst();

export async function signUp(ctx, id) {
  const activity = await lockActivity(ctx, id);
  refuseIfCancelled(activity);
  if (await ownSignUp(ctx, activity)) return;
  if (phaseOf(activity, ctx.now) !== 'open') {
    throw conflict('closed', 'Sign-up for this activity has closed.');
  }
  const state = stateOnArrival(activity);
  await ctx.db
    .insertInto('activitySignups')
    .values({
      activityId: id,
      therapistId: ctx.account.id,
      state,
      arrivedIn: activity.version,
      changedIn: activity.version,
      signedUpAt: ctx.now,
    })
    .execute();
  await saveSeats(ctx, {...activity, [state]: activity[state] + 1});
  markChanged(ctx, activity, [ctx.account.id]);
}

export async function withdraw(ctx, id) {
  const activity = await lockActivity(ctx, id);
  const own = await ownSignUp(ctx, activity);
  if (!own) return;
  if (own.attended !== null) {
    throw conflict('marked', 'Your attendance has already been marked.');
  }
  const key = {activityId: id, therapistId: own.therapistId};
  await ctx.db
    .deleteFrom('activitySignups')
    .where((where) => where.and(key))
    .execute();
  await dropNotices(ctx, key);
  // Everyone in line who arrived later moves up a place, or into the seat.
  const behind = await therapistIdsOf(
    selectSignUps(ctx.db, id)
      .where('state', '=', 'waiting')
      .where('arrivedIn', '>', own.arrivedIn),
  );
  const vacated = {...activity, [own.state]: activity[own.state] - 1};
  await saveSeats(ctx, await fillSeats(ctx, vacated));
  markChanged(ctx, activity, [own.therapistId, ...behind]);
}
