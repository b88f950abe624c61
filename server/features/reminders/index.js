import {companionRoutes} from './companion-routes.js';
import {
  checkNudgeSoon,
  sendNudges,
  setNudge,
  switchOffNudge,
} from './nudges.js';
import {moveRepeats, sendDueReminders} from './sending.js';
import {setStockTexts, syncedStockTexts} from './stock-texts.js';
import {
  markChanged,
  scheduledReminders,
  stopReminder,
  syncedReminders,
} from './store.js';
import {therapistRoutes} from './therapist-routes.js';

async function stopAtDischarge(ctx, {patient}) {
  const scheduled = await scheduledReminders(ctx.db)
    .selectAll()
    .where('patientId', '=', patient.id)
    .execute();
  for (const reminder of scheduled)
    await stopReminder(ctx, reminder, 'cancelled');
  await switchOffNudge(ctx, patient);
  markChanged(ctx, {therapistId: patient.therapistId, patientId: patient.id});
}

async function followPatientZone(ctx, {account, before}) {
  if (account.role !== 'patient' || account.timeZone === before.timeZone)
    return;
  const record = await ctx.db
    .selectFrom('patients')
    .select(['id', 'therapistId'])
    .where('linkedAppUserId', '=', account.id)
    .executeTakeFirst();
  if (!record) return;
  const patient = {...record, timeZone: account.timeZone};
  await moveRepeats(ctx, patient, before.timeZone);
  await checkNudgeSoon(ctx, {patient});
}

/** What is still to be sent goes to the account that has replaced a lost one. */
async function followNewAccount(ctx, {patient, before}) {
  if (!before.linkedAppUserId) return;
  await ctx.db
    .updateTable('reminders')
    .set({appUserId: patient.linkedAppUserId})
    .where('patientId', '=', patient.id)
    .where('status', '=', 'scheduled')
    .execute();
  await moveRepeats(ctx, patient, before.timeZone);
}

export default {
  routes: [...therapistRoutes, ...companionRoutes, setNudge, setStockTexts],
  synced: {patientReminders: syncedReminders, stockTexts: syncedStockTexts},
  jobs: [sendDueReminders, sendNudges],
  listeners: {
    'account-changed': followPatientZone,
    'patient-discharged': stopAtDischarge,
    'patient-linked': followNewAccount,
    'patient-resumed': checkNudgeSoon,
    'plan-published': checkNudgeSoon,
  },
};
