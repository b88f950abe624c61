import isEqual from 'lodash/isEqual.js';
import {placedItems} from '#domain/care/changes.js';
import {openHolds} from '#domain/care/index.js';
import {changeoverChoices} from '#domain/care/schemas.js';
import {fieldErrors} from '#domain/fields.js';
import {withLineages} from '#domain/plans/lineage.js';
import {
  publishRequest,
  publishablePlan,
  reviewProblem,
} from '#domain/plans/schemas.js';
import {recordHistory} from '../history/record.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {refuseIfDischarged} from '../patients/action.js';
import {changeCare, plansInReach} from '../patients/care.js';
import {recordStatus} from '../patients/events.js';
import {recordRelease} from '../patients/hold.js';
import {plansChanged, requireDraft} from './drafts.js';
import {rememberExercises} from '../exercises/remember.js';
import {withOwnIds} from './item-ids.js';
import {itemRow} from './items.js';
import {mediaProblems} from './media.js';
import {contentOf, patientOf, planView} from './read.js';

function requireSeen(draft, seen) {
  if (seen && !isEqual(draft, seen)) {
    throw conflict(
      'changed',
      'This draft was changed on another device. Review it again.',
    );
  }
}

const isKnownPlan = ({care}, planId) =>
  !planId || care.plans.some(({id}) => id === planId);

/** The checked plan, or one refusal that names every bad field. */
async function checked(ctx, draft, patient) {
  const {data, error} = publishablePlan.safeParse(draft);
  const review = reviewProblem(
    patient.contraindications,
    ctx.body.reviewedContraindications,
  );
  const fields = {
    ...(error && fieldErrors(error)),
    ...(await mediaProblems(ctx, draft.items)),
    ...(!isKnownPlan(patient, draft.continues) && {
      continues: 'Name a published plan of this patient.',
    }),
    ...(review && {reviewedContraindications: review}),
  };
  refuseFields(fields);
  return {...data, items: withLineages(await withOwnIds(ctx, data.items))};
}

async function store(ctx, items, {contraindications}) {
  const {id, therapistId, patientId} = ctx.record;
  await ctx.db
    .insertInto('planItems')
    .values(
      items.map((item, position) => ({
        ...itemRow(item),
        planId: id,
        therapistId,
        patientId,
        position,
      })),
    )
    .execute();
  return ctx.db
    .updateTable('plans')
    .set({
      draftItems: null,
      publishedAt: ctx.now,
      updatedAt: ctx.now,
      ...(contraindications && {
        reviewedContraindications: contraindications,
        reviewedBy: ctx.account.id,
        reviewedAt: ctx.now,
      }),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Publishing includes a review of the contraindications as they stand. */
async function takeOver(ctx, before, plan) {
  const {stop, release} = ctx.body;
  const plans = stop.length > 0 ? await plansInReach(ctx, before) : [];
  const stopped = placedItems(plans).filter(({id}) => stop.includes(id));
  const released = openHolds(before.care).filter(({id}) =>
    release.includes(id),
  );
  refuseFields({
    ...(stopped.length < new Set(stop).size && {
      stop: 'Name items of plans that have not ended.',
    }),
    ...(released.length < new Set(release).size && {
      release: 'Name holds that are in force.',
    }),
  });
  for (const {name: itemName} of stopped) {
    await recordStatus(ctx, before, 'item-stopped', {itemName});
  }
  for (const hold of released) await recordRelease(ctx, before, hold);
  return changeCare(
    ctx,
    before,
    {kind: 'publish', plan, stop, release},
    {plans, columns: {reviewedContraindications: before.contraindications}},
  );
}

async function publish(ctx) {
  requireDraft(ctx.record);
  const before = await patientOf(ctx, ctx.record);
  const draft = contentOf(ctx.record);
  refuseIfDischarged(before);
  requireSeen(draft, ctx.body.seen);
  const plan = await checked(ctx, draft, before);

  const {items} = plan;

  const row = await store(ctx, items, before);
  const patient = await takeOver(ctx, before, {...plan, id: row.id});
  const {id: planId, therapistId, patientId, title, startDate, weeks} = row;
  await rememberExercises(ctx, therapistId, items);
  await recordHistory(ctx, {
    therapistId,
    patientId,
    kind: 'plan',
    data: {
      event: plan.continues ? 'changed' : 'published',
      planId,
      title,
      startDate,
      weeks,
    },
    searchText: [title, ...items.map(({name}) => name)].join(' '),
  });
  plansChanged(ctx, row);
  const view = await planView(ctx, row, patient);
  await ctx.announce('plan-published', {patient, plan: {...view, therapistId}});
  return view;
}

export const publishRoute = {
  method: 'POST',
  path: '/plans/:id/publish',
  summary: 'Check a draft and send it to the patient',
  role: 'therapist',
  verified: true,
  owns: 'plans',
  body: publishRequest.extend(changeoverChoices),
  handle: publish,
};
