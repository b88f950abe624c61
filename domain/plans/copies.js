// The drafts that start from a published plan.
import {addDays, daysBetween} from '../calendar.js';
import {WEEKS} from './limits.js';
import {phaseSpanOn, weeksOfPhases} from './phases.js';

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

/** Each gives a draft from `(plan, today)`, or null where the plan does not allow the step. */
export const PHASE_STEPS = {next: withNextPhase, stay: withAnotherWeek};
