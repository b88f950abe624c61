// Recording, reading and correcting follow-ups.
import {dateIn} from '#domain/calendar.js';
import {
  amended,
  enteredInError,
  savedFollowUp,
} from '#domain/follow-ups/notes.js';
import {
  amendmentSchema,
  enteredInErrorSchema,
  followUpSchema,
  noteProblems,
} from '#domain/follow-ups/schemas.js';
import {afterCorrection, afterFollowUp} from '#domain/follow-ups/state.js';
import {newId} from '../../base/core/ids.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {changeState} from './states.js';
import {
  followUpsOf,
  IN_DATE_ORDER,
  insertFollowUp,
  nextSequence,
  replayFacts,
  updateFollowUp,
  viewOf,
} from './store.js';

function checkNote(ctx, note, acceptedDate) {
  const today = dateIn(ctx.account.timeZone, ctx.now);
  // After a flight west, a date that was accepted can lie ahead of today.
  const latest = acceptedDate > today ? acceptedDate : today;
  refuseFields(noteProblems(note, latest));
}

async function record(ctx) {
  const {record: patient, body, now} = ctx;
  checkNote(ctx, body);
  const followUp = savedFollowUp(body, {
    id: body.id ?? newId(),
    patientId: patient.id,
    sequence: await nextSequence(ctx, patient.id),
    now,
  });
  await insertFollowUp(ctx, followUp);
  await changeState(ctx, patient, (state) => afterFollowUp(state, followUp));
  return followUp;
}

const NEWEST_FIRST = {
  by: IN_DATE_ORDER,
  direction: 'desc',
  integers: ['sequence'],
};

async function list(ctx) {
  const {items, next} = await page(
    followUpsOf(ctx, ctx.record.id).selectAll(),
    ctx.query,
    NEWEST_FIRST,
  );
  return {items: items.map(viewOf), next};
}

const listMeasurements = (ctx) =>
  page(
    followUpsOf(ctx, ctx.record.id)
      .select(['id', ...IN_DATE_ORDER, 'measurement', 'enteredInErrorAt'])
      .where('measurement', 'is not', null),
    ctx.query,
    NEWEST_FIRST,
  );

async function correct(ctx, change) {
  const before = viewOf(ctx.record);
  const followUp = change(before);
  if (followUp === before) return before;
  await updateFollowUp(ctx, followUp);
  const patient = await ctx
    .own('patients')
    .selectAll()
    .where('id', '=', followUp.patientId)
    .executeTakeFirstOrThrow();
  const followUps = await replayFacts(ctx, patient.id);
  await changeState(ctx, patient, (state) =>
    afterCorrection(state, followUps, {
      isDischarged: Boolean(patient.dischargedAt),
    }),
  );
  return followUp;
}

const amend = (ctx) =>
  correct(ctx, (before) => {
    if (before.enteredInErrorAt) {
      throw conflict(
        'entered-in-error',
        'This follow-up is marked as entered in error, so it cannot be amended.',
      );
    }
    const followUp = amended(before, ctx.body, ctx.now);
    checkNote(ctx, followUp, before.date);
    return followUp;
  });

export const noteRoutes = [
  {
    method: 'POST',
    path: '/patients/:id/follow-ups',
    summary: 'Record a follow-up',
    role: 'therapist',
    owns: 'patients',
    body: followUpSchema,
    handle: record,
  },
  {
    method: 'GET',
    path: '/patients/:id/follow-ups',
    summary: 'List a patient’s follow-ups, newest first',
    role: 'therapist',
    owns: 'patients',
    query: pageQuery,
    handle: list,
  },
  {
    method: 'GET',
    path: '/patients/:id/measurements',
    summary: 'List the measurements of a patient’s follow-ups, newest first',
    role: 'therapist',
    owns: 'patients',
    query: pageQuery,
    handle: listMeasurements,
  },
  {
    method: 'GET',
    path: '/follow-ups/:id',
    summary: 'Read a follow-up with its earlier versions',
    role: 'therapist',
    owns: 'followUps',
    handle: (ctx) => viewOf(ctx.record),
  },
  {
    method: 'POST',
    path: '/follow-ups/:id/amendments',
    summary: 'Amend a follow-up, keeping the version that it replaces',
    role: 'therapist',
    owns: 'followUps',
    body: amendmentSchema,
    handle: amend,
  },
  {
    method: 'POST',
    path: '/follow-ups/:id/entered-in-error',
    summary: 'Mark a follow-up as entered in error',
    role: 'therapist',
    owns: 'followUps',
    body: enteredInErrorSchema,
    handle: (ctx) =>
      correct(ctx, (before) => enteredInError(before, ctx.body, ctx.now)),
  },
];
