import {addDays, dayNumber, daysBetween} from '../calendar.js';
import {
  adherenceBand,
  adherenceOnEndedDays,
  firstDayBack,
  isPausedOn,
  isReporting,
  missedDays,
  openHolds,
  phaseOn,
  returnOn,
} from '../care/index.js';
import {overdueGoal, worseningMeasure} from '../follow-ups/attention.js';
import {isExposed} from './contraindications.js';
import {answeringLow, answeringMissed} from './outreach.js';

const PHASE_STARTS_WITHIN_DAYS = 2;
const PLAN_ENDS_WITHIN_DAYS = 3;
const PLAN_ENDED_WITHIN_DAYS = 7;

// A finder gives the facts that its row shows, and an `urgency` that ranks
// patients who have the same reason. With an `outreach`, the reason steps back.
const alertOf =
  (kind, urgencyOf) =>
  ({alerts}) =>
    alerts.length > 0 &&
    alerts
      .filter((alert) => alert.kind === kind)
      .map((alert) => ({alert, urgency: urgencyOf(alert)}))
      .sort((a, b) => b.urgency - a.urgency)[0];

const review = ({patient, today}) => isExposed(patient, today) && {urgency: 0};

// The newest is quoted, and the patient who has waited longest comes first.
function unreadComment({comments = []}) {
  if (comments.length === 0) return null;
  const byAge = [...comments].sort((a, b) =>
    a.unreadAt.localeCompare(b.unreadAt),
  );
  return {
    comments: byAge.reverse(),
    urgency: -Date.parse(byAge.at(-1).unreadAt),
  };
}

function missed({patient, summary, today}) {
  if (!summary.missed) return null;
  const days = missedDays(patient.care, today);
  return {days, urgency: days, outreach: answeringMissed(patient, today)};
}

function overdueFollowUp({nextFollowUp, therapistToday}) {
  if (!nextFollowUp || nextFollowUp >= therapistToday) return null;
  const days = daysBetween(nextFollowUp, therapistToday);
  return {days, urgency: days};
}

const isInTherapy = ({patient, summary}) =>
  summary.status === 'active' && isReporting(patient);

// Missed sessions say the same thing more sharply.
function lowAdherence(facts) {
  const {activePlan: plan, adherence, missed: isMissing} = facts.summary;
  if (!isInTherapy(facts) || !plan || isMissing) return null;
  const ended = adherenceOnEndedDays(
    facts.patient.care,
    adherence,
    facts.today,
  );
  return (
    adherenceBand(ended.percent) === 'low' && {
      ...ended,
      urgency: -ended.percent,
      outreach: answeringLow(facts.patient, facts.today, ended.percent),
    }
  );
}

// It stays for a week after the end, or after a pause that outlasts it, so that a patient does not run out unseen.
function planEnding(facts) {
  const {patient, summary, today} = facts;
  const latest = patient.care.plans.at(-1);
  if (!isInTherapy(facts) || !latest || latest.outcome) return null;
  const daysLeft = latest.last - dayNumber(today);
  const isNear = summary.activePlan
    ? daysLeft <= PLAN_ENDS_WITHIN_DAYS
    : dayNumber(today) <
      firstDayBack(patient.care, latest.last + 1) + PLAN_ENDED_WITHIN_DAYS;
  return isNear && {planId: latest.id, daysLeft, urgency: -daysLeft};
}

// A phase that begins during a pause begins, for the patient, on the day that they are back.
function comingPhase({patient, today}) {
  if (!patient.care.plans.at(-1)?.phases || !isReporting(patient)) return null;
  for (let days = 1; days <= PHASE_STARTS_WITHIN_DAYS; days++) {
    const date = addDays(today, days);
    if (isPausedOn(patient.care, date)) continue;
    const back = returnOn(patient.care, date);
    if (back) {
      return {phase: back.phase, left: back.left, days, urgency: -days};
    }
    const phase = phaseOn(patient.care, date);
    if (phase?.firstDay === date && phase.index > 0) {
      return {phase, days, urgency: -days};
    }
  }
  return null;
}

/** The weightiest first. */
const REASONS = [
  {
    kind: 'over-current',
    find: alertOf('over-current', ({peakMa, maxMa}) => peakMa - maxMa),
  },
  {kind: 'off-plan-run', find: alertOf('off-plan-run', ({minutes}) => minutes)},
  {kind: 'pain', find: alertOf('pain', ({painAfter}) => painAfter)},
  {kind: 'comment', find: unreadComment},
  {kind: 'review', find: review},
  {kind: 'missed', find: missed},
  {kind: 'worsening', find: worseningMeasure},
  {kind: 'follow-up', find: overdueFollowUp},
  {kind: 'low-adherence', find: lowAdherence},
  {kind: 'goal', find: overdueGoal},
  {kind: 'phase', find: comingPhase},
  {kind: 'plan-ending', find: planEnding},
];

export const hasSteppedBack = ({outreach}) => Boolean(outreach);

/**
 * Why a patient needs the therapist, the weightiest reason first and those that have
 * stepped back last. `today` is the patient's, and `summary` their care summary for it.
 * @param facts {patient, summary, today, therapistToday, alerts, comments, nextFollowUp, followUp}
 */
export function attentionReasons(facts) {
  const reasons = [];
  REASONS.forEach(({kind, find}, rank) => {
    const found = find(facts);
    if (found) reasons.push({kind, rank, ...found});
  });
  return reasons.sort((a, b) => hasSteppedBack(a) - hasSteppedBack(b));
}

// These say what comes next, not what is wrong.
const PLANNING = ['follow-up', 'phase', 'plan-ending'];

/** Whether a patient in therapy has nothing wrong: no such reason, and no hold. */
export const isOnCourse = (facts, reasons) =>
  isInTherapy(facts) &&
  openHolds(facts.patient.care).length === 0 &&
  reasons.every(({kind}) => PLANNING.includes(kind));

/** Orders two patients by their reasons. */
export const byAttention = (a, b) =>
  a[0].rank - b[0].rank || b[0].urgency - a[0].urgency || b.length - a.length;
