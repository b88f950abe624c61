import {
  followBooking,
  followContact,
  followRenamedSite,
  followTherapistZone,
} from './bookings.js';
import {companionRoutes} from './companion-routes.js';
import {checkNudgeSoon, sendNudges, setNudge} from './nudges.js';
import {moveScheduled, sendDueReminders} from './sending.js';
import {setStockTexts, syncedStockTexts} from './stock-texts.js';
import {stopForPatient, stopForTherapist} from './stopping.js';
import {syncedReminders} from './store.js';
import {therapistRoutes} from './therapist-routes.js';

async function followPatientZone(ctx, account, before) {
  const record = await ctx.db
    .selectFrom('patients')
    .select(['id', 'therapistId'])
    .where('linkedAppUserId', '=', account.id)
    .executeTakeFirst();
  if (!record) return;
  const patient = {...record, timeZone: account.timeZone};
  await moveScheduled(ctx, patient, before.timeZone);
  await followBooking(ctx, {patient});
  await checkNudgeSoon(ctx, {patient});
}

async function followZone(ctx, {account, before}) {
  if (account.timeZone === before.timeZone) return;
  if (account.role === 'patient') await followPatientZone(ctx, account, before);
  if (account.role === 'therapist') await followTherapistZone(ctx, account);
}

/** What is still to be sent goes to the account that has replaced a lost one. */
async function followNewAccount(ctx, {patient, before}) {
  await ctx.db
    .updateTable('reminders')
    .set({appUserId: patient.linkedAppUserId})
    .where('patientId', '=', patient.id)
    .where('status', '=', 'scheduled')
    .execute();
  await moveScheduled(ctx, patient, before.timeZone);
  await followBooking(ctx, {patient});
}

export default {
  routes: [...therapistRoutes, ...companionRoutes, setNudge, setStockTexts],
  synced: {patientReminders: syncedReminders, stockTexts: syncedStockTexts},
  jobs: [sendDueReminders, sendNudges],
  listeners: {
    async 'account-changed'(ctx, change) {
      await followZone(ctx, change);
      await followContact(ctx, change);
    },
    'booking-changed': followBooking,
    'contact-ended': stopForTherapist,
    'patient-discharged': stopForPatient,
    'patient-unlinked': stopForPatient,
    'patient-linked': followNewAccount,
    'patient-resumed': checkNudgeSoon,
    'plan-published': checkNudgeSoon,
    'site-renamed': followRenamedSite,
  },
};
