// The patient's reminder of a booking, which moves and goes with it.
import {bookingReminder} from '#domain/reminders/booking.js';
import {mayContact} from '../accounts/contact.js';
import {sendNew} from './sending.js';
import {insertReminder, stopReminder, updateReminder} from './store.js';

const bookedPatients = (db) =>
  db
    .selectFrom('followUpStates')
    .innerJoin('patients', 'patients.id', 'followUpStates.patientId')
    .innerJoin('accounts', 'accounts.id', 'followUpStates.therapistId')
    .selectAll('patients')
    .select(['state', 'accounts.timeZone as therapistZone']);

async function follow(ctx, {state, therapistZone, ...patient}) {
  const wanted =
    patient.linkedAppUserId &&
    bookingReminder(state, {
      therapistZone,
      patientZone: patient.timeZone,
      now: ctx.now,
    });
  const reminders = await ctx.db
    .selectFrom('reminders')
    .selectAll()
    .where('patientId', '=', patient.id)
    .where('origin', '=', 'booking')
    .where('status', '!=', 'cancelled')
    .orderBy('listedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(2)
    .execute();
  const scheduled = reminders.find(({sentAt}) => !sentAt);
  const lastSent = reminders.find(({sentAt}) => sentAt);
  const isTold =
    lastSent?.text === wanted?.text &&
    lastSent?.appUserId === patient.linkedAppUserId;
  const isToSend =
    wanted && !isTold && (await mayContact(ctx.db, patient.therapistId));

  if (scheduled && isToSend && wanted.dueAt > ctx.now) {
    await updateReminder(ctx, scheduled, wanted);
    return;
  }
  if (scheduled) await stopReminder(ctx, scheduled, 'cancelled');
  if (!isToSend) return;
  const store = wanted.dueAt > ctx.now ? insertReminder : sendNew;
  await store(ctx, patient, {origin: 'booking', ...wanted});
}

export async function followBooking(ctx, {patient}) {
  const row = await bookedPatients(ctx.db)
    .where('patientId', '=', patient.id)
    .executeTakeFirst();
  if (row) await follow(ctx, {...row, timeZone: patient.timeZone});
}

async function followEach(ctx, therapistId, isAffected) {
  const rows = await bookedPatients(ctx.db)
    .where('followUpStates.therapistId', '=', therapistId)
    .where('linkedAppUserId', 'is not', null)
    .execute();
  for (const row of rows) {
    if (row.state.remindPatient && isAffected(row.state))
      await follow(ctx, row);
  }
}

/** A booking's time is on the therapist's wall, so their travel changes what the patient is told. */
export const followTherapistZone = (ctx, {id}) =>
  followEach(ctx, id, ({time}) => time);

export const followRenamedSite = (ctx, {therapistId, to}) =>
  followEach(ctx, therapistId, ({site}) => site === to);

const isCutOff = ({contactEndedAt, suspendedAt}) =>
  contactEndedAt || suspendedAt;

/** The bookings outlast a rejection or a suspension, and still say that the patient will be reminded. */
export async function followContact(ctx, {account, before}) {
  if (!isCutOff(before) || isCutOff(account)) return;
  await followEach(ctx, account.id, () => true);
}
