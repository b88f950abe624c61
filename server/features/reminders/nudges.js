// The automatic nudge. Each one that is on is looked at every morning.
import {
  needsNudge,
  nextMorning,
  nudgeTimeFrom,
} from '#domain/reminders/nudges.js';
import {nudgeSchema} from '#domain/reminders/schemas.js';
import {requireContact} from '../accounts/contact.js';
import {todayOf} from '../patients/store.js';
import {sendNew} from './sending.js';
import {markChanged, requireLink} from './store.js';

const updateNudge = (ctx, patientId, changes) =>
  ctx.db
    .updateTable('nudges')
    .set(changes)
    .where('patientId', '=', patientId)
    .where('text', 'is not', null)
    .execute();

export const switchOffNudge = (ctx, patient) =>
  updateNudge(ctx, patient.id, {text: null, checkAt: null});

/** For a change that can turn the missed flag on before the next morning. */
export const checkNudgeSoon = (ctx, {patient}) =>
  updateNudge(ctx, patient.id, {
    checkAt: nudgeTimeFrom(patient.timeZone, ctx.now),
  });

export const setNudge = {
  method: 'PUT',
  path: '/patients/:id/nudge',
  summary: 'Switch the automatic nudge on with a text, or off with null',
  role: 'therapist',
  owns: 'patients',
  body: nudgeSchema,
  async handle(ctx) {
    const {id: patientId, therapistId, timeZone} = ctx.record;
    const {text} = ctx.body;
    if (text) {
      requireLink(ctx.record);
      await requireContact(ctx, therapistId);
    }
    const setting = {text, checkAt: text && nudgeTimeFrom(timeZone, ctx.now)};
    await ctx.db
      .insertInto('nudges')
      .values({patientId, therapistId, ...setting})
      .onConflict((clash) => clash.column('patientId').doUpdateSet(setting))
      .execute();
    markChanged(ctx, {therapistId, patientId});
    return {text};
  },
};

async function check(ctx, {text, sentOn, ...patient}) {
  const daytime = nudgeTimeFrom(patient.timeZone, ctx.now);
  if (daytime > ctx.now) return {checkAt: daytime};
  const checkAt = nextMorning(patient.timeZone, ctx.now);
  const today = todayOf(patient, ctx.now);
  if (!needsNudge(patient, today, sentOn)) return {checkAt};
  await sendNew(ctx, patient, {origin: 'nudge', text});
  return {checkAt, sentOn: today};
}

export const sendNudges = {
  name: 'nudges',
  async due(db, now) {
    const rows = await db
      .selectFrom('nudges')
      .select('therapistId')
      .where('checkAt', '<=', now)
      .execute();
    return rows.map(({therapistId}) => therapistId);
  },
  async run(ctx, therapistId) {
    const due = await ctx.db
      .selectFrom('nudges')
      .innerJoin('patients', 'patients.id', 'nudges.patientId')
      .selectAll('patients')
      .select(['nudges.text', 'nudges.sentOn'])
      .where('nudges.therapistId', '=', therapistId)
      .where('checkAt', '<=', ctx.now)
      .execute();
    for (const row of due)
      await updateNudge(ctx, row.id, await check(ctx, row));
  },
};
