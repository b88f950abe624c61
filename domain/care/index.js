export * from './adherence.js';
export * from './digest.js';
export * from './holds.js';
export {withDeviceRun, withSession} from './recording.js';
export {
  isDayFollowed,
  isExtra,
  isScheduled,
  planIdOn,
  sessionsOn,
} from './schedule.js';
export * from './standing.js';
