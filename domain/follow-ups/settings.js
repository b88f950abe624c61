import {USUAL_WORK_DAYS} from './quick-dates.js';

/** A therapist's own working days, stock phrases and measures, before they change any. */
export const USUAL_SETTINGS = {
  workDays: USUAL_WORK_DAYS,
  phrases: [],
  measures: [],
};
