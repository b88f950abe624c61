import {dayNumber, daysBetween} from '../calendar.js';
import {
  adherenceBand,
  adherenceOnEndedDays,
  missedDays,
} from '../care/index.js';
import {needsReview} from './contraindications.js';

const PLAN_ENDS_WITHIN_DAYS = 3;
const PLAN_ENDED_WITHIN_DAYS = 7;

// A finder gives the facts that its row shows, and an `urgency` that ranks
// patients who have the same reason.
const alertOf =
  (kind, urgencyOf) =>
  ({alerts}) =>
    alerts.length > 0 &&
    alerts
      .filter((alert) => alert.kind === kind)
      .map((alert) => ({alert, urgency: urgencyOf(alert)}))
      .sort((a, b) => b.urgency - a.urgency)[0];

const review = ({patient, today}) =>
  needsReview(patient, today) && {urgency: 0};

function missed({patient, summary, today}) {
  if (!summary.missed) return null;
  const days = missedDays(patient.care, today);
  return {days, urgency: days};
}

function overdueFollowUp({nextFollowUp, therapistToday}) {
  if (!nextFollowUp || nextFollowUp >= therapistToday) return null;
  const days = daysBetween(nextFollowUp, therapistToday);
  return {days, urgency: days};
}

const isInTherapy = ({patient, summary}) =>
  summary.status === 'active' && Boolean(patient.linkedAppUserId);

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
    }
  );
}

// It stays for a week after the end, so that a patient does not run out unseen.
function planEnding(facts) {
  const {patient, summary, today} = facts;
  const latest = patient.care.plans.at(-1);
  if (!isInTherapy(facts) || !latest || latest.outcome) return null;
  const daysLeft = latest.last - dayNumber(today);
  const isNear = summary.activePlan
    ? daysLeft <= PLAN_ENDS_WITHIN_DAYS
    : -daysLeft <= PLAN_ENDED_WITHIN_DAYS;
  return isNear && {planId: latest.id, daysLeft, urgency: -daysLeft};
}

const FINDERS = Object.entries({
  'over-current': alertOf('over-current', ({peakMa, maxMa}) => peakMa - maxMa),
  pain: alertOf('pain', ({painAfter}) => painAfter),
  review,
  missed,
  'follow-up': overdueFollowUp,
  'low-adherence': lowAdherence,
  'plan-ending': planEnding,
}).map(([kind, find], rank) => ({kind, find, rank}));

/**
 * Why a patient needs the therapist, the weightiest reason first. `today` is the
 * patient's, and `summary` their care summary for it.
 * @param facts {patient, summary, today, therapistToday, alerts, nextFollowUp}
 */
export function attentionReasons(facts) {
  const reasons = [];
  FINDERS.forEach(({kind, find, rank}) => {
    const found = find(facts);
    if (found) reasons.push({kind, rank, ...found});
  });
  return reasons;
}

/** Orders two patients by their reasons. */
export const byAttention = (a, b) =>
  a[0].rank - b[0].rank || b[0].urgency - a[0].urgency || b.length - a.length;
