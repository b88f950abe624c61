// The drafts that start from a published plan.
import {addDays, daysBetween} from '../calendar.js';
import {returnOn, returnToLaterPhase, whyNotMadeUp} from '../care/return.js';
import {WEEKS} from './limits.js';
import {phaseSpanOn, phaseSpans, weeksOfPhases} from './phases.js';

const copyOf = (plan, changes) => ({
  title: plan.title,
  startDate: plan.startDate,
  weeks: plan.weeks,
  // The fee was earned once, so it stays behind.
  fee: null,
  continues: null,
  copyOf: plan.id,
  phases: plan.phases,
  items: plan.items.map(({id, ...item}) => item),
  ...changes,
});

/** The whole plan once more, from the day after it stops or else from today. */
export const renewalOf = (plan, runsUntil, today) =>
  copyOf(plan, {
    startDate:
      runsUntil < today || runsUntil < plan.startDate
        ? today
        : addDays(runsUntil, 1),
  });

/** The same course with the same dates, so that its later phases and its end stay. */
export const revisionOf = (plan) => copyOf(plan, {continues: plan.id});

function withPhaseLength(plan, index, weeks) {
  const phases = plan.phases.map((phase, each) =>
    each === index ? {...phase, weeks} : phase,
  );
  return {...revisionOf(plan), phases, weeks: weeksOfPhases(phases)};
}

function withAnotherWeek(plan, today) {
  const phase = phaseSpanOn(plan, today);
  if (!phase || plan.weeks >= WEEKS[1]) return null;
  return withPhaseLength(plan, phase.index, phase.weeks + 1);
}

/**
 * Phases are whole weeks, so the current one is cut to the nearest week and the
 * start date moves by the odd days. The days gone by stay with the plan that they had.
 */
function withNextPhase(plan, today) {
  const phase = phaseSpanOn(plan, today);
  if (!phase || !plan.phases[phase.index + 1]) return null;
  const spent = Math.max(1, Math.round(daysBetween(phase.from, today) / 7));
  const draft = withPhaseLength(plan, phase.index, spent);
  const weeksGone = weeksOfPhases(draft.phases.slice(0, phase.index + 1));
  return {...draft, startDate: addDays(today, -7 * weeksGone)};
}

/** A plan that is too long loses weeks from its end, but no phase. */
function withinLongest(draft) {
  let excess = Math.max(0, draft.weeks - WEEKS[1]);
  const phases = [...draft.phases].reverse().map((phase) => {
    const cut = Math.min(excess, phase.weeks - 1);
    excess -= cut;
    return {...phase, weeks: phase.weeks - cut};
  });
  return {...draft, phases: phases.reverse(), weeks: weeksOfPhases(phases)};
}

/** The phase that the patient left for a pause gains the weeks that were lost. */
function withPauseMadeUp(plan, today, care, backOn) {
  const found = backOn
    ? returnOn(care, backOn)
    : care && returnToLaterPhase(care, today);
  if (found?.phase.planId !== plan.id) return null;
  if (whyNotMadeUp(care, found, today)) return null;
  const {index, weeks, until} = phaseSpans(plan)[found.left.index];
  const daysShort = Math.max(
    found.pausedDays,
    daysBetween(until, found.date),
    daysBetween(until, today),
  );
  const lost = Math.ceil(daysShort / 7);
  return withinLongest(withPhaseLength(plan, index, weeks + lost));
}

/** Each gives a draft from `(plan, today, care, backOn?)`, or null where the step cannot be taken. */
export const PHASE_STEPS = {
  return: withPauseMadeUp,
  next: withNextPhase,
  stay: withAnotherWeek,
};
