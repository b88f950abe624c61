export * from './adherence.js';
export * from './digest.js';
export * from './holds.js';
export {withDeviceRun, withSession} from './recording.js';
export * from './return.js';
export {
  isDayFollowed,
  isExtra,
  isHeldBack,
  isScheduled,
  isStray,
  planIdOn,
  sessionsOn,
  takesOverOn,
} from './schedule.js';
export * from './standing.js';
