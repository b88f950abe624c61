import isMatch from 'lodash/isMatch.js';
import {searchTextOf} from '#domain/activities/filter.js';
import {hasMoved, withMovedDeadline} from '#domain/activities/moves.js';
import {ACTIVITY_DEFAULTS, activityFaults} from '#domain/activities/schema.js';
import {hasEnded} from '#domain/activities/timing.js';
import {newId} from '../../base/core/ids.js';
import {requireOwnFile} from '../files/store.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {dropNews, spreadNews} from './news.js';
import {having, noticeCancellation, noticeMove} from './notices.js';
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
  refuseFields(faults);
  if (body.coverUrl) await requireOwnFile(ctx, body.coverUrl, 'coverUrl');
}

const hasMarks = (db, {id}) =>
  selectSignUps(db, id)
    .select('attended')
    .where('attended', 'is not', null)
    .limit(1)
    .executeTakeFirst();

async function editFaults({db, now}, before, after) {
  const faults = {};
  if (after.startsAt > now && (await hasMarks(db, before))) {
    faults.startsAt = 'Attendance is marked. Publish a new activity instead.';
  }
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
  await spreadNews(ctx, activity);
  refreshCatalogues(ctx);
  return activity.id;
}

export async function editActivity(ctx, id) {
  const before = await lockActivity(ctx, id);
  refuseIfCancelled(before);
  if (isMatch(before, ctx.body)) return;
  const changes = withMovedDeadline(before, ctx.body);
  const after = {...before, ...changes};
  await refuseFaults(ctx, after, await editFaults(ctx, before, after));
  const everyone = await saveEdit(ctx, await fillSeats(ctx, after), {
    ...changes,
    searchText: searchTextOf(after),
  });
  await spreadNews(ctx, after, before);
  if (hasMoved(before, after) && !hasEnded(after, ctx.now)) {
    await noticeMove(ctx, before, after, everyone);
  }
}

export async function cancelActivity(ctx, id) {
  const activity = await lockActivity(ctx, id);
  if (activity.cancelledAt) return;
  // It cannot be undone, and would take away hours that people have earned.
  if (await hasMarks(ctx.db, activity)) {
    throw conflict(
      'marked',
      'Attendance is marked, so this activity took place.',
    );
  }
  const everyone = await saveEdit(ctx, activity, {
    cancelledAt: ctx.now,
    cancelReason: ctx.body.reason ?? null,
  });
  await dropNews(ctx, having({activityId: id}));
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
