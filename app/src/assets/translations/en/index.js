import account from './account.json';
import activities from './activities.json';
import background from './background.json';
import browser from './browser.json';
import care from './care.json';
import common from './common.json';
import consult from './consult.json';
import courses from './courses.json';
import earnings from './earnings.json';
import exercises from './exercises.json';
import experts from './experts.json';
import followUps from './followUps.json';
import history from './history.json';
import losses from './losses.json';
import learning from './learning.json';
import offline from './offline.json';
import patients from './patients.json';
import plans from './plans.json';
import progress from './progress.json';
import reminders from './reminders.json';
import security from './security.json';

export default {
  account,
  activities,
  background,
  browser,
  care,
  common,
  consult,
  courses,
  earnings,
  exercises,
  experts,
  followUps,
  history,
  learning,
  losses,
  offline,
  patients,
  plans,
  progress,
  reminders,
  security,
};
