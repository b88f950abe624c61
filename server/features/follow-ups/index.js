import {book, dueListRoutes} from './due-list.js';
import {noteRoutes} from './notes.js';
import {
  followReminderSettings,
  listOwnReminders,
  remindTherapists,
} from './own-reminders.js';
import {syncedStates} from './states.js';
import {syncedFollowUps} from './store.js';

export default {
  routes: [...noteRoutes, ...dueListRoutes, listOwnReminders],
  synced: {followUpState: syncedStates, patientFollowUps: syncedFollowUps},
  jobs: [remindTherapists],
  listeners: {
    'account-changed': followReminderSettings,
    async 'patient-discharged'(ctx, {patient, keepFollowUp}) {
      if (patient.nextFollowUp && !keepFollowUp) await book(ctx, patient, null);
    },
  },
};
