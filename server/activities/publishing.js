import isEmpty from 'lodash/isEmpty.js';
import isMatch from 'lodash/isMatch.js';
import {searchTextOf} from '#domain/activities/filter.js';
import {hasMoved} from '#domain/activities/moves.js';
import {ACTIVITY_DEFAULTS, activityFaults} from '#domain/activities/schema.js';
import {hasEnded} from '#domain/activities/timing.js';
import {newId} from '../core/ids.js';
import {requireOwnFile} from '../files/store.js';
import {invalid} from '../http/errors.js';
import {noticeCancellation, noticeMove} from './notices.js';
import {
  fillSeats,
  lockActivity,
  markChanged,
  refuseIfCancelled,
  saveSeats,
  selectSignUps,
  therapistIdsOf,
} from './seating.js';

const findExpert = (db, id) =>
  db.selectFrom('experts').select('id').where('id', '=', id).executeTakeFirst();

async function refuseFaults(ctx, activity, moreFaults) {
  const {db, body} = ctx;
  const faults = {...moreFaults, ...activityFaults(activity)};
  if (body.hostId && !(await findExpert(db, body.hostId))) {
    faults.hostId = 'No expert has this id.';
  }
  if (!isEmpty(faults)) throw invalid(faults);
  if (body.coverUrl) await requireOwnFile(ctx, body.coverUrl, 'coverUrl');
}

function editFaults(before, after, now) {
  const faults = {};
  if (after.capacity < after.confirmed) {
    faults.capacity = `${after.confirmed} seats are confirmed, so the capacity cannot be lower.`;
  }
  if (before.startsAt > now && hasEnded(after, now)) {
    faults.endsAt = 'This is in the past. Check the date, or cancel instead.';
  }
  return faults;
}

const refreshCatalogues = (ctx) =>
  ctx.emitToTherapists('stale', {tags: ['Activity']}, {key: 'activities'});

async function saveEdit(ctx, activity, columns) {
  await saveSeats(ctx, activity, {...columns, editedIn: activity.version});
  const everyone = await therapistIdsOf(selectSignUps(ctx.db, activity.id));
  markChanged(ctx, activity, everyone);
  refreshCatalogues(ctx);
  return everyone;
}

export async function publishActivity(ctx) {
  const activity = {...ACTIVITY_DEFAULTS, ...ctx.body, id: newId()};
  await refuseFaults(ctx, activity);
  await ctx.db
    .insertInto('activities')
    .values({
      ...activity,
      confirmed: 0,
      waiting: 0,
      version: 0,
      editedIn: 0,
      searchText: searchTextOf(activity),
      createdAt: ctx.now,
    })
    .execute();
  refreshCatalogues(ctx);
  return activity.id;
}

export async function editActivity(ctx, id) {
  const before = await lockActivity(ctx, id);
  refuseIfCancelled(before);
  if (isMatch(before, ctx.body)) return;
  const after = {...before, ...ctx.body};
  await refuseFaults(ctx, after, editFaults(before, after, ctx.now));
  const everyone = await saveEdit(ctx, await fillSeats(ctx, after), {
    ...ctx.body,
    searchText: searchTextOf(after),
  });
  if (hasMoved(before, after) && !hasEnded(after, ctx.now)) {
    await noticeMove(ctx, before, after, everyone);
  }
}

export async function cancelActivity(ctx, id) {
  const activity = await lockActivity(ctx, id);
  if (activity.cancelledAt) return;
  const everyone = await saveEdit(ctx, activity, {
    cancelledAt: ctx.now,
    cancelReason: ctx.body.reason ?? null,
  });
  await noticeCancellation(ctx, activity, everyone);
}

/** The host's name is part of what phones hold of their owner's activities. */
export async function showNewHost(ctx, {expert}) {
  const signUps = await ctx.db
    .selectFrom('activities')
    .innerJoin('activitySignups', 'activityId', 'activities.id')
    .select(['therapistId', 'activityId'])
    .where('hostId', '=', expert.id)
    .execute();
  for (const {therapistId, activityId} of signUps) {
    ctx.changed(therapistId, 'myActivity', activityId);
  }
  refreshCatalogues(ctx);
}
