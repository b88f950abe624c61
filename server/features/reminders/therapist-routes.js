import {nextOccurrence} from '#domain/reminders/repeats.js';
import {reminderProblems, reminderSchema} from '#domain/reminders/schemas.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {requireContact} from '../accounts/contact.js';
import {sendNew} from './sending.js';
import {
  insertReminder,
  requireLink,
  scheduledReminders,
  stopReminder,
  viewOf,
} from './store.js';

const MOST_SCHEDULED = 100;

async function checkRoom(ctx, patient) {
  const {count} = await scheduledReminders(ctx.db)
    .select(({fn}) => fn.countAll().as('count'))
    .where('patientId', '=', patient.id)
    .executeTakeFirst();
  if (count < MOST_SCHEDULED) return;
  throw conflict(
    'too-many-reminders',
    `This patient has ${MOST_SCHEDULED} reminders scheduled. Cancel one, or use a repeat.`,
  );
}

async function create(ctx) {
  const {record: patient, body, now} = ctx;
  requireLink(patient);
  await requireContact(ctx, patient.therapistId);
  refuseFields(reminderProblems(body, patient.timeZone, now));
  const {id, text, repeat} = body;
  const dueAt = repeat
    ? nextOccurrence(repeat, patient.timeZone, now).at
    : (body.dueAt ?? now);
  const fields = {id, origin: 'therapist', text, dueAt, repeat};
  if (dueAt <= now) return viewOf(await sendNew(ctx, patient, fields));
  await checkRoom(ctx, patient);
  return viewOf(await insertReminder(ctx, patient, fields));
}

async function cancel(ctx) {
  const reminder = ctx.record;
  if (reminder.sentAt) {
    throw conflict('already-sent', 'This reminder has been sent already.');
  }
  if (reminder.status !== 'scheduled') return viewOf(reminder);
  return viewOf(await stopReminder(ctx, reminder, 'cancelled'));
}

export const therapistRoutes = [
  {
    method: 'POST',
    path: '/patients/:id/reminders',
    summary: 'Remind a patient: now, at a time, or on repeat',
    role: 'therapist',
    owns: 'patients',
    body: reminderSchema,
    handle: create,
  },
  {
    method: 'GET',
    path: '/patients/:id/reminders',
    summary: 'List the reminders to a patient, newest first',
    role: 'therapist',
    owns: 'patients',
    query: pageQuery,
    async handle(ctx) {
      const {items, next} = await page(
        ctx.own('reminders').selectAll().where('patientId', '=', ctx.record.id),
        ctx.query,
        {by: ['listedAt', 'id'], direction: 'desc'},
      );
      return {items: items.map(viewOf), next};
    },
  },
  {
    method: 'POST',
    path: '/reminders/:id/cancel',
    summary: 'Cancel a scheduled reminder to a patient, or stop a repeat',
    role: 'therapist',
    owns: 'reminders',
    handle: cancel,
  },
];
