// Patients' comments that the therapist has not seen. The phone holds only those.
import {seenCommentsSchema} from '#domain/sessions/schemas.js';
import {page, pageQuery} from '../../base/http/paging.js';

const unreadComments = (ctx) =>
  ctx
    .own('sessions')
    .select(['id', 'patientId', 'planItemId', 'date', 'comment', 'unreadAt'])
    .select((row) =>
      row
        .selectFrom('planItems')
        .select('name')
        .whereRef('planItems.id', '=', 'sessions.planItemId')
        .as('itemName'),
    )
    .where('unreadAt', 'is not', null);

export const syncedComments = (ctx, ids) =>
  unreadComments(ctx).where('id', 'in', ids).execute();

async function listUnread(ctx) {
  const unread = await page(unreadComments(ctx), ctx.query, {
    by: ['unreadAt', 'id'],
    direction: 'desc',
  });
  ctx.audit(unread.items.map(({patientId}) => patientId));
  return unread;
}

/** A comment that has changed since the therapist saw it stays unread. */
async function markSeen(ctx) {
  const {record: patient, body} = ctx;
  const wasSeen = ({id, comment}) =>
    !body.comments ||
    body.comments.some((seen) => seen.id === id && seen.comment === comment);
  const unread = await unreadComments(ctx)
    .where('patientId', '=', patient.id)
    .execute();
  const seen = unread.filter(wasSeen);
  for (const {id} of seen) {
    await ctx.db
      .updateTable('sessions')
      .set({unreadAt: null})
      .where('id', '=', id)
      .execute();
    ctx.changed(patient.therapistId, 'comment', id);
  }
  return {unread: unread.length - seen.length};
}

export const commentRoutes = [
  {
    method: 'GET',
    path: '/comments',
    summary: "Patients' comments that are not seen yet, newest first",
    query: pageQuery,
    handle: listUnread,
  },
  {
    method: 'POST',
    path: '/patients/:id/comments/seen',
    summary: "Mark a patient's comments as seen",
    owns: 'patients',
    body: seenCommentsSchema,
    handle: markSeen,
  },
];
