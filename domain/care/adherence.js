import {dayNumber} from '../calendar.js';
import {asOf} from './holds.js';
import {sessionsOnDay, stillDue} from './schedule.js';
import {isOpen} from './spans.js';
import {activePlan, isOnPaper, patientStatus} from './standing.js';

const WINDOW_DAYS = 7;
const GOOD_FROM_PERCENT = 80;
const LOW_UNDER_PERCENT = 50;
export const MISSED_DAYS_FOR_FLAG = 2;

/** Halves round up. Null stands for "nothing was scheduled". */
export const percentOf = (completed, scheduled) =>
  scheduled === 0 ? null : Math.round((100 * completed) / scheduled);

const adherenceOf = (completed, scheduled) => ({
  percent: percentOf(completed, scheduled),
  completed,
  scheduled,
});

function adherenceOverDays(care, first, last) {
  let completed = 0;
  let scheduled = 0;
  for (let day = first; day <= last; day++) {
    const sessions = sessionsOnDay(care, day);
    completed += sessions.completed;
    scheduled += sessions.scheduled;
  }
  return adherenceOf(completed, scheduled);
}

/** `{percent, completed, scheduled}` over any dates, both included. */
export const adherenceBetween = (care, from, to) =>
  adherenceOverDays(care, dayNumber(from), dayNumber(to));

/** From the first day of the first plan. */
export const adherenceOverall = (care, today) =>
  adherenceOverDays(
    care,
    Math.min(...care.plans.map(({first}) => first)),
    dayNumber(today),
  );

/** The window's `adherence` without today, whose sessions can still be done. */
export function adherenceOnEndedDays(care, adherence, today) {
  const ofToday = sessionsOnDay(care, dayNumber(today));
  return adherenceOf(
    adherence.completed - ofToday.completed,
    adherence.scheduled - ofToday.scheduled,
  );
}

/** 'good', 'fair', 'low', or null where nothing was scheduled. */
export function adherenceBand(percent) {
  if (percent === null) return null;
  if (percent >= GOOD_FROM_PERCENT) return 'good';
  return percent < LOW_UNDER_PERCENT ? 'low' : 'fair';
}

/** Scheduled days that have ended since the last completed session. */
export function missedDays(care, today, enough = Infinity) {
  const yesterday = dayNumber(today) - 1;
  const since = (care.lastCompleted ?? -Infinity) + 1;
  const missed = new Set();
  // Plan by plan, so that years between two plans cost nothing.
  for (const {first, until} of care.plans) {
    const last = Math.min(until, yesterday);
    for (let day = Math.max(first, since); day <= last; day++) {
      if (sessionsOnDay(care, day).scheduled > 0) missed.add(day);
      if (missed.size >= enough) return missed.size;
    }
  }
  return missed.size;
}

/** Whether anybody reports this patient's sessions: their app, or the therapist from paper. */
export const isReporting = ({care, linkedAppUserId}) =>
  Boolean(linkedAppUserId) || (isOnPaper(care) && !isOpen(care.discharges));

/** What a list shows for a patient on their `today`. */
export function careSummary(patient, today) {
  const care = asOf(patient.care, today);
  const status = patientStatus(care, today);
  const plan = activePlan(care, today);
  if (!isReporting(patient)) {
    const adherence = {percent: null, completed: 0, scheduled: 0};
    return {status, activePlan: plan, adherence, dueToday: 0, missed: false};
  }
  const day = dayNumber(today);
  return {
    status,
    activePlan: plan,
    adherence: adherenceOverDays(care, day - WINDOW_DAYS + 1, day),
    dueToday: stillDue(care, day),
    missed:
      status === 'active' &&
      plan !== null &&
      missedDays(care, today, MISSED_DAYS_FOR_FLAG) >= MISSED_DAYS_FOR_FLAG,
  };
}
