import {MOST_DRAFTS} from '#domain/plans/limits.js';
import {newPlan, planEdit} from '#domain/plans/schemas.js';
import {newId} from '../../base/core/ids.js';
import {conflict} from '../../base/core/errors.js';
import {withOwnIds} from './item-ids.js';
import {joinedWithStored} from './joining.js';
import {contentOf, planView} from './read.js';

export function requireDraft(plan) {
  if (plan.publishedAt) {
    throw conflict(
      'published',
      'This plan has been published, and cannot change. Copy it to progress it.',
    );
  }
}

export const plansChanged = (ctx, {therapistId, patientId}) =>
  ctx.changed(therapistId, 'patientPlans', patientId);

const columnsFor = (ctx, {items, phases, ...head}) => ({
  ...head,
  phases: JSON.stringify(phases),
  draftItems: JSON.stringify(items),
  updatedAt: ctx.now,
});

async function requireRoom(ctx, patient) {
  const drafts = await ctx.db
    .selectFrom('plans')
    .select('id')
    .where('patientId', '=', patient.id)
    .where('publishedAt', 'is', null)
    .execute();
  if (drafts.length >= MOST_DRAFTS) {
    throw conflict(
      'too-many-drafts',
      `A patient can have ${MOST_DRAFTS} drafts. Delete one first.`,
    );
  }
}

async function createDraft(ctx) {
  const patient = ctx.record;
  const {id = newId(), ...draft} = ctx.body;
  await requireRoom(ctx, patient);
  const plan = await ctx.db
    .insertInto('plans')
    .values({
      id,
      therapistId: patient.therapistId,
      patientId: patient.id,
      createdAt: ctx.now,
      ...columnsFor(ctx, {...draft, items: await withOwnIds(ctx, draft.items)}),
    })
    .onConflict((clash) => clash.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!plan) throw conflict('exists', 'A plan with this id exists already.');
  plansChanged(ctx, plan);
  return planView(ctx, plan, patient);
}

async function editDraft(ctx) {
  requireDraft(ctx.record);
  const {base, ...edit} = ctx.body;
  const mine = {...edit, items: await withOwnIds(ctx, edit.items)};
  const draft = joinedWithStored('draft', {
    base,
    mine,
    stored: contentOf(ctx.record),
  });
  const plan = await ctx.db
    .updateTable('plans')
    .set(columnsFor(ctx, draft))
    .where('id', '=', ctx.record.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  plansChanged(ctx, plan);
  return planView(ctx, plan);
}

async function deleteDraft(ctx) {
  requireDraft(ctx.record);
  await ctx.db.deleteFrom('plans').where('id', '=', ctx.record.id).execute();
  plansChanged(ctx, ctx.record);
}

export const draftRoutes = [
  {
    method: 'POST',
    path: '/patients/:id/plans',
    summary: 'Start a draft plan',
    role: 'therapist',
    owns: 'patients',
    body: newPlan,
    handle: createDraft,
  },
  {
    method: 'PUT',
    path: '/plans/:id',
    summary: 'Edit a draft, merging with edits made since its base',
    role: 'therapist',
    owns: 'plans',
    body: planEdit,
    handle: editDraft,
  },
  {
    method: 'DELETE',
    path: '/plans/:id',
    summary: 'Delete a draft',
    role: 'therapist',
    owns: 'plans',
    handle: deleteDraft,
  },
];
