import isEqual from 'lodash/isEqual.js';
import {withPublishedPlan} from '#domain/care/index.js';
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
import {signalSchedule} from '../patients/events.js';
import {todayOf, updatePatient} from '../patients/store.js';
import {plansChanged, requireDraft} from './drafts.js';
import {rememberExercises} from './exercises.js';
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

async function publish(ctx) {
  requireDraft(ctx.record);
  const before = await patientOf(ctx, ctx.record);
  const today = todayOf(before, ctx.now);
  const draft = contentOf(ctx.record);
  refuseIfDischarged(before);
  requireSeen(draft, ctx.body.seen);
  const {items} = await checked(ctx, draft, before);

  const row = await store(ctx, items, before);
  const patient = await updatePatient(ctx, before, {
    care: withPublishedPlan(before.care, {...row, items}, today),
  });
  const {id: planId, therapistId, patientId, title, startDate, weeks} = row;
  await rememberExercises(
    ctx,
    therapistId,
    items.filter(({reps}) => reps),
  );
  await recordHistory(ctx, {
    therapistId,
    patientId,
    kind: 'plan',
    data: {event: 'published', planId, title, startDate, weeks},
    searchText: [title, ...items.map(({name}) => name)].join(' '),
  });
  plansChanged(ctx, row);
  signalSchedule(ctx, patient);
  const plan = await planView(ctx, row, patient);
  await ctx.announce('plan-published', {patient, plan: {...plan, therapistId}});
  return plan;
}

export const publishRoute = {
  method: 'POST',
  path: '/plans/:id/publish',
  summary: 'Check a draft and send it to the patient',
  role: 'therapist',
  verified: true,
  owns: 'plans',
  body: publishRequest,
  handle: publish,
};
