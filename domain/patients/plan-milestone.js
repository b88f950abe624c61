import {addDays} from '../calendar.js';
import {
  activePlan,
  finishedPlans,
  phaseOn,
  publishedPlans,
} from '../care/index.js';

function lastEnd(care, today) {
  const last = finishedPlans(care, today).at(-1);
  return last && last.id === publishedPlans(care).at(-1).id
    ? {kind: 'ended', date: last.endDate, planId: last.id}
    : null;
}

/**
 * The active plan's next turn, or the end of one that nothing follows:
 * `{kind: 'start' | 'phase' | 'end' | 'ended', date, planId, phase}`, or null.
 */
export function nextMilestone(care, today) {
  if (!activePlan(care, today)) return lastEnd(care, today);
  const {id: planId, startDate, endDate} = publishedPlans(care).at(-1);
  if (startDate > today) return {kind: 'start', date: startDate, planId};
  const current = phaseOn(care, today);
  const phase = current && phaseOn(care, addDays(current.lastDay, 1));
  return phase?.planId === planId
    ? {kind: 'phase', date: phase.firstDay, planId, phase}
    : {kind: 'end', date: endDate, planId};
}
