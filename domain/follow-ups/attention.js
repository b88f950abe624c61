// Reasons for Needs attention. `followUp` is the patient's follow-up state.
import {daysBetween} from '../calendar.js';

const WORSENING_SHOWN_DAYS = 14;

/** It steps back once the therapist has been in touch again, or after a fortnight. */
export function worseningMeasure({patient, followUp, therapistToday}) {
  const measure = followUp?.worsening;
  if (!measure || patient.dischargedAt) return null;
  const days = daysBetween(measure.date, therapistToday);
  const isOpen =
    days < WORSENING_SHOWN_DAYS && !(followUp.lastContact?.date > measure.date);
  return isOpen && {measure, urgency: -days};
}

/** It stays until the goal is met, dropped or given a new date. */
export function overdueGoal({patient, followUp, therapistToday}) {
  const goal = followUp?.nextGoal;
  if (!goal || goal.date >= therapistToday || patient.dischargedAt) return null;
  const days = daysBetween(goal.date, therapistToday);
  return {goal, days, urgency: days};
}
