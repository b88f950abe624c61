// Activities that are new to a therapist: in their specialties, or by an expert whom they follow.
import difference from 'lodash/difference.js';
import {phaseOf} from '#domain/activities/timing.js';
import {insertAll} from '../../base/db/lists.js';
import {countTries} from '../../base/requests/tries.js';
import {selectActivitiesFor, therapistView} from './read.js';

const ONE_A_DAY = {name: 'new activity notices', most: 1, minutes: 24 * 60};

async function audienceOf(db, {id, field, hostId}) {
  const therapists = await db
    .selectFrom('accounts')
    .leftJoin('expertFollows as follow', (join) =>
      join
        .onRef('follow.therapistId', '=', 'accounts.id')
        .on('follow.expertId', '=', hostId),
    )
    .select(['accounts.id', 'specialties', 'follow.expertId'])
    .where('role', '=', 'therapist')
    .where(
      'accounts.id',
      'not in',
      db
        .selectFrom('activitySignups')
        .select('therapistId')
        .where('activityId', '=', id),
    )
    .execute();
  return therapists
    .filter(
      ({specialties, expertId}) => expertId || specialties?.includes(field),
    )
    .map((therapist) => therapist.id);
}

function markChanged(ctx, rows) {
  for (const {therapistId, activityId} of rows) {
    ctx.changed(therapistId, 'newActivity', activityId);
  }
}

/** Deletes the marks that `condition` picks. */
export async function dropNews(ctx, condition) {
  markChanged(
    ctx,
    await ctx.db
      .deleteFrom('newActivities')
      .where(condition)
      .returningAll()
      .execute(),
  );
}

const selectHolders = (db, activityId) =>
  db
    .selectFrom('newActivities')
    .selectAll()
    .where('activityId', '=', activityId);

/** Marks an activity as new for those whom it did not concern `before`, if it is an edit. */
export async function spreadNews(ctx, activity, before) {
  const holders = await selectHolders(ctx.db, activity.id).execute();
  // Their phones hold a copy of the activity.
  markChanged(ctx, holders);
  if (phaseOf(activity, ctx.now) !== 'open') return;
  const rows = difference(
    await audienceOf(ctx.db, activity),
    before ? await audienceOf(ctx.db, before) : [],
    holders.map(({therapistId}) => therapistId),
  ).map((therapistId) => ({
    therapistId,
    activityId: activity.id,
    noticeDueAt: ctx.now,
  }));
  await insertAll(ctx.db, 'newActivities', rows);
  markChanged(ctx, rows);
}

const selectNew = (db, therapistId) =>
  selectActivitiesFor(db, therapistId)
    .innerJoin('newActivities as news', 'news.activityId', 'a.id')
    .where('news.therapistId', '=', therapistId);

export async function loadNewActivities({db, account}, ids) {
  const rows = await selectNew(db, account.id)
    .where('a.id', 'in', ids)
    .execute();
  return rows.map(therapistView);
}

async function isWorthTelling({db, now}, therapistId) {
  const untold = await selectNew(db, therapistId)
    .innerJoin('accounts', 'accounts.id', 'news.therapistId')
    .where('accounts.status', '=', 'verified')
    .where('noticeDueAt', 'is not', null)
    .execute();
  return untold.some((activity) => phaseOf(activity, now) === 'open');
}

/** What is published after the day's notice waits for the next, if it is still unseen by then. */
export const newActivityNotices = {
  name: 'new activity notices',
  async due(db, now) {
    const rows = await db
      .selectFrom('newActivities')
      .select('therapistId')
      .distinct()
      .where('noticeDueAt', '<=', now)
      .execute();
    return rows.map((row) => row.therapistId);
  },
  async run(ctx, therapistId) {
    let noticeDueAt = null;
    if (await isWorthTelling(ctx, therapistId)) {
      const {isAllowed, resetsAt} = await countTries(
        ctx,
        ONE_A_DAY,
        therapistId,
      );
      if (isAllowed) {
        await ctx.announce('notify', {
          therapistId,
          topic: 'activities',
          notice: 'newActivities',
        });
      } else {
        noticeDueAt = resetsAt;
      }
    }
    await ctx.db
      .updateTable('newActivities')
      .set({noticeDueAt})
      .where('therapistId', '=', therapistId)
      .where('noticeDueAt', 'is not', null)
      .execute();
  },
};
