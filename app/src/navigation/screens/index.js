import academy from './academy';
import account from './account';
import activities from './activities';
import consult from './consult';
import exercises from './exercises';
import followUps from './followUps';
import offline from './offline';
import patients from './patients';
import plans from './plans';
import progress from './progress';

/** The inner screens, as {name, getComponent, options?}. Any tab can open any of them. */
export default [
  academy,
  account,
  activities,
  consult,
  exercises,
  followUps,
  offline,
  patients,
  plans,
  progress,
].flat();
