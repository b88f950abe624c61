// What a therapist must be told about their activities, kept until they have seen it.
import {lastKnown} from '#domain/activities/moves.js';
import {newId} from '../../base/core/ids.js';
import {insertAll} from '../../base/db/lists.js';

export const noticeView = ({id, activityId, kind, before, createdAt}) => ({
  id,
  activityId,
  kind,
  before,
  createdAt,
});

/** A condition: the row has these values. */
export const having = (columns) => (where) => where.and(columns);

/** Deletes the notices that `condition` picks, and returns them. */
export async function dropNotices(ctx, condition) {
  const dropped = await ctx.db
    .deleteFrom('activityNotices')
    .where(condition)
    .returningAll()
    .execute();
  for (const {therapistId, id} of dropped) {
    ctx.changed(therapistId, 'activityNotice', id);
  }
  return dropped;
}

async function leaveNotices(ctx, activity, kind, therapistIds, beforeFor) {
  const notices = therapistIds.map((therapistId) => ({
    id: newId(),
    activityId: activity.id,
    therapistId,
    kind,
    before: beforeFor ? JSON.stringify(beforeFor(therapistId)) : null,
    createdAt: ctx.now,
  }));
  await insertAll(ctx.db, 'activityNotices', notices);
  for (const {therapistId, id} of notices) {
    ctx.changed(therapistId, 'activityNotice', id);
    await ctx.announce('notify', {therapistId, topic: 'activities'});
  }
}

export const noticePromotion = (ctx, activity, therapistIds) =>
  leaveNotices(ctx, activity, 'promoted', therapistIds);

// The new notice has a new id, so a late "seen" for the old one cannot dismiss it.
export async function noticeMove(ctx, before, after, therapistIds) {
  const dropped = await dropNotices(
    ctx,
    having({activityId: after.id, kind: 'moved'}),
  );
  const unseen = new Map(dropped.map((old) => [old.therapistId, old.before]));
  const knownTo = (id) => lastKnown(unseen.get(id), before, after);
  await leaveNotices(
    ctx,
    after,
    'moved',
    therapistIds.filter(knownTo),
    knownTo,
  );
}

export async function noticeCancellation(ctx, activity, therapistIds) {
  await dropNotices(ctx, having({activityId: activity.id}));
  await leaveNotices(ctx, activity, 'cancelled', therapistIds);
}
