import academy from './academy/index.js';
import accounts from './accounts/index.js';
import activities from './activities/index.js';
import audit from './audit/index.js';
import backup from './backup/index.js';
import consultations from './consultations/index.js';
import upkeep from './upkeep/index.js';
import earnings from './earnings/index.js';
import exercises from './exercises/index.js';
import experts from './experts/index.js';
import files from './files/index.js';
import followUps from './follow-ups/index.js';
import gateways from './gateways/index.js';
import history from './history/index.js';
import importing from './import/index.js';
import learning from './learning/index.js';
import letters from './letters/index.js';
import links from './links/index.js';
import patients from './patients/index.js';
import plans from './plans/index.js';
import reminders from './reminders/index.js';
import sessions from './sessions/index.js';
import sites from './sites/index.js';
import sync from './sync/index.js';

/** Listeners to one announcement run in this order. */
export const features = [
  upkeep,
  accounts,
  files,
  links,
  sync,
  gateways,
  audit,
  backup,
  patients,
  importing,
  sites,
  plans,
  exercises,
  sessions,
  history,
  followUps,
  letters,
  reminders,
  experts,
  activities,
  learning,
  consultations,
  earnings,
  academy,
];
