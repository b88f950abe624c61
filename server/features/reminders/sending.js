// A reminder is sent by the commit that marks it so, under its therapist's lock.
// A process that dies before then has sent nothing, and another finds it due.
import {isPausedOn} from '#domain/care/index.js';
import {
  dueAfterTravel,
  latestOccurrence,
  nextOccurrence,
} from '#domain/reminders/repeats.js';
import {todayOf} from '../patients/store.js';
import {
  companionViewOf,
  insertReminder,
  recordDelivery,
  scheduledReminders,
  stopReminder,
  updateReminder,
} from './store.js';

export async function send(ctx, scheduled) {
  const reminder = await updateReminder(ctx, scheduled, {
    status: 'sent',
    sentAt: ctx.now,
    listedAt: ctx.now,
  });
  await recordDelivery(ctx, reminder);
  if (reminder.origin === 'therapist') {
    await ctx.announce('patient-contacted', {
      patientId: reminder.patientId,
      kind: 'reminder',
    });
  }
  ctx.emit(reminder.appUserId, 'reminder', companionViewOf(reminder));
  return reminder;
}

export const sendNew = async (ctx, patient, fields) =>
  send(ctx, await insertReminder(ctx, patient, {dueAt: ctx.now, ...fields}));

async function sendRepeat(ctx, reminder, patient) {
  const {care, timeZone} = patient;
  const {date, at} = latestOccurrence(reminder.repeat, timeZone, ctx.now);
  const isPaused =
    isPausedOn(care, date) || isPausedOn(care, todayOf(patient, ctx.now));
  if (!isPaused) {
    await sendNew(ctx, patient, {
      origin: 'repeat',
      text: reminder.text,
      dueAt: at,
    });
  }
  const next = nextOccurrence(reminder.repeat, timeZone, ctx.now);
  await (next
    ? updateReminder(ctx, reminder, {dueAt: next.at})
    : stopReminder(ctx, reminder, 'ended'));
}

export const sendDueReminders = {
  name: 'patient reminders',
  async due(db, now) {
    const rows = await scheduledReminders(db)
      .select('therapistId')
      .where('dueAt', '<=', now)
      .execute();
    return rows.map(({therapistId}) => therapistId);
  },
  async run(ctx, therapistId) {
    const due = scheduledReminders(ctx.db)
      .where('therapistId', '=', therapistId)
      .where('dueAt', '<=', ctx.now);
    const reminders = await due.selectAll().orderBy('dueAt').execute();
    const patients = await ctx.db
      .selectFrom('patients')
      .selectAll()
      .where(
        'id',
        'in',
        due.select('patientId').where('repeat', 'is not', null),
      )
      .execute();
    const patientsById = new Map(patients.map((each) => [each.id, each]));
    for (const reminder of reminders) {
      await (reminder.repeat
        ? sendRepeat(ctx, reminder, patientsById.get(reminder.patientId))
        : send(ctx, reminder));
    }
  },
};

/** Reminders keep their time on the patient's wall when the patient travels. */
export async function moveScheduled(ctx, patient, fromZone) {
  const scheduled = await scheduledReminders(ctx.db)
    .selectAll()
    .where('patientId', '=', patient.id)
    .where('origin', '!=', 'booking')
    .execute();
  for (const reminder of scheduled) {
    await updateReminder(ctx, reminder, {
      dueAt: dueAfterTravel(reminder, fromZone, patient.timeZone),
    });
  }
}
