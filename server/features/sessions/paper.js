// Sessions that the therapist enters for a patient on paper.
import {isOnPaper} from '#domain/care/index.js';
import {paperDaysSchema, sessionSchema} from '#domain/sessions/schemas.js';
import {conflict, notFound} from '../../base/core/errors.js';
import {changePatient} from '../patients/store.js';
import {findBout, storeSession, therapyEnded} from './record-session.js';

async function enterSessions(ctx, reports) {
  const patient = ctx.record;
  if (patient.dischargedAt) throw therapyEnded();
  if (!isOnPaper(patient.care)) {
    throw conflict(
      'not-on-paper',
      'Only the sessions of a patient on paper are entered by the therapist.',
    );
  }
  const sessions = [];
  let {care} = patient;
  for (const report of reports) {
    const found = await findBout(ctx.db, report);
    if (found?.patientId !== patient.id) {
      throw notFound("That item is in none of this patient's plans.");
    }
    const stored = await storeSession(ctx, {...patient, care}, found, report);
    care = stored.care;
    sessions.push(stored.session);
  }
  await changePatient(ctx, patient, {care});
  return sessions;
}

const reportsOf = ({paperDays}) =>
  paperDays.flatMap(({date, bouts}) => bouts.map((bout) => ({...bout, date})));

export const paperRoutes = [
  {
    method: 'POST',
    path: '/patients/:id/sessions',
    summary: 'Enter or correct a session of a patient on paper',
    owns: 'patients',
    body: sessionSchema,
    handle: async (ctx) => (await enterSessions(ctx, [ctx.body]))[0],
  },
  {
    method: 'POST',
    path: '/patients/:id/paper-days',
    summary: 'Enter the ticks of up to a week, all or none',
    owns: 'patients',
    body: paperDaysSchema,
    handle: async (ctx) => ({
      entered: (await enterSessions(ctx, reportsOf(ctx.body))).length,
    }),
  },
];
