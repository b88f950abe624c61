export * from './adherence.js';
export * from './digest.js';
export * from './schedule.js';
