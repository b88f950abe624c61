import {addDays} from '../calendar.js';

export const lastDayOf = ({startDate, weeks}) =>
  addDays(startDate, weeks * 7 - 1);

/** An active plan is completed once its last day has ended for the patient. */
export const planStatus = (plan, today) =>
  plan.status === 'active' && lastDayOf(plan) < today
    ? 'completed'
    : plan.status;
