import {addDays} from '../calendar.js';
import {activePlan, phaseOn, publishedPlans} from '../care/index.js';

/** The active plan's next turn: `{kind: 'start' | 'phase' | 'end', date, planId, phase}`, or null. */
export function nextMilestone(care, today) {
  if (!activePlan(care, today)) return null;
  const {id: planId, startDate, endDate} = publishedPlans(care).at(-1);
  if (startDate > today) return {kind: 'start', date: startDate, planId};
  const current = phaseOn(care, today);
  const phase = current && phaseOn(care, addDays(current.lastDay, 1));
  return phase?.planId === planId
    ? {kind: 'phase', date: phase.firstDay, planId, phase}
    : {kind: 'end', date: endDate, planId};
}
