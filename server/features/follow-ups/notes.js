// Recording, reading and correcting follow-ups.
import {sql} from 'kysely';
import {dateIn} from '#domain/calendar.js';
import {
  amended,
  amendmentCount,
  enteredInError,
  MOST_AMENDMENTS,
} from '#domain/follow-ups/notes.js';
import {withMeasures} from '#domain/follow-ups/outlook.js';
import {
  amendmentSchema,
  enteredInErrorSchema,
  followUpSchema,
  NOTE_FIELDS,
  noteProblems,
  NOTHING_AMENDED,
} from '#domain/follow-ups/schemas.js';
import {afterCorrection, recorded} from '#domain/follow-ups/state.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {newId} from '../../base/core/ids.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {changeState, patientOf} from './states.js';
import {
  factsOf,
  followUpsOf,
  IN_DATE_ORDER,
  insertFollowUp,
  nextSequence,
  updateFollowUp,
  viewOf,
} from './store.js';
import {withEveryVersion} from './versions.js';

function checkNote(ctx, note, acceptedDate) {
  const today = dateIn(ctx.account.timeZone, ctx.now);
  // After a flight west, a date that was accepted can lie ahead of today.
  const latest = acceptedDate > today ? acceptedDate : today;
  refuseFields(noteProblems(note, latest));
}

async function record(ctx) {
  const {record: patient, body, now} = ctx;
  checkNote(ctx, body);
  const stamps = {
    id: body.id ?? newId(),
    patientId: patient.id,
    sequence: await nextSequence(ctx, patient.id),
    now,
  };
  let saved;
  await changeState(ctx, patient, async (before, clock) => {
    const {followUp, state} = recorded(before, body, stamps, clock);
    saved = followUp;
    await insertFollowUp(ctx, followUp);
    return followUp.measurements.length > 0
      ? withMeasures(state, await factsOf(ctx, patient.id))
      : state;
  });
  if (saved.outcome === 'reached')
    await ctx.announce('patient-contacted', {
      patientId: patient.id,
      kind: 'follow-up',
    });
  return saved;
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
      .select(['id', ...IN_DATE_ORDER, 'measurements', 'enteredInErrorAt'])
      .where(sql`cast("measurements" as text)`, '!=', '[]'),
    ctx.query,
    NEWEST_FIRST,
  );

async function correct(ctx, change) {
  const before = viewOf(ctx.record);
  const after = change(before);
  if (after === before) return before;
  await updateFollowUp(ctx, before, after);
  const followUps = await factsOf(ctx, after.patientId);
  await changeState(
    ctx,
    await patientOf(ctx, after.patientId),
    (state, clock) =>
      withMeasures(
        afterCorrection(state, {before, after, followUps}, clock),
        followUps,
      ),
  );
  return after;
}

const amend = (ctx) =>
  correct(ctx, (before) => {
    if (before.enteredInErrorAt) {
      throw conflict(
        'entered-in-error',
        'This follow-up is marked as entered in error, so it cannot be amended.',
      );
    }
    if (amendmentCount(before) >= MOST_AMENDMENTS) {
      throw conflict(
        'too-many-amendments',
        `A follow-up can be amended ${MOST_AMENDMENTS} times. Write a new one.`,
      );
    }
    const followUp = amended(before, ctx.body, ctx.now);
    if (NOTE_FIELDS.every((field) => ctx.body[field] === undefined)) {
      refuseFields({reason: NOTHING_AMENDED});
    }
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
    summary: 'Read a follow-up with all its earlier versions',
    role: 'therapist',
    owns: 'followUps',
    handle: (ctx) => withEveryVersion(ctx.db, viewOf(ctx.record)),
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
