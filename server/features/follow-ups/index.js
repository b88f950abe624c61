import {
  bookingRoutes,
  followRenamedSite,
  settleAtDischarge,
} from './bookings.js';
import {listDue} from './due-list.js';
import {goalRoutes} from './goals.js';
import {noteRoutes} from './notes.js';
import {
  followReminderSettings,
  listOwnReminders,
  remindTherapists,
} from './own-reminders.js';
import {settingsRoutes, syncedSettings} from './settings.js';
import {syncedStates} from './states.js';
import {syncedFollowUps} from './synced.js';

export default {
  routes: [
    ...noteRoutes,
    listDue,
    ...bookingRoutes,
    listOwnReminders,
    ...goalRoutes,
    ...settingsRoutes,
  ],
  synced: {
    followUpState: syncedStates,
    followUpSettings: syncedSettings,
    patientFollowUps: syncedFollowUps,
  },
  jobs: [remindTherapists],
  listeners: {
    'account-changed': followReminderSettings,
    'patient-discharged': settleAtDischarge,
    'patient-died': settleAtDischarge,
    'site-renamed': followRenamedSite,
  },
};
