import sumBy from 'lodash/sumBy.js';
import {addDays, daysBetween} from '../calendar.js';

export const isInPhase = (item, index) =>
  !item.phases || item.phases.includes(index);

export const runTogether = (a, b) =>
  !a.phases || a.phases.some((index) => isInPhase(b, index));

export const itemsOfPhase = (items, index) =>
  items.filter((item) => isInPhase(item, index));

export const weeksOfPhases = (phases) => sumBy(phases, ({weeks}) => weeks ?? 0);

/** Each phase with its first and last day. A simple plan has none. */
export const phaseSpans = ({startDate, phases}) =>
  phases.map((phase, index) => {
    const from = addDays(startDate, weeksOfPhases(phases.slice(0, index)) * 7);
    return {...phase, index, from, until: addDays(from, phase.weeks * 7 - 1)};
  });

/** The span that holds `date`, or null. */
export const phaseSpanOn = (plan, date) =>
  phaseSpans(plan).find(({from, until}) => from <= date && date <= until) ??
  null;

/** The index of the phase on `date`: the first before the plan, and the last after it. */
export function phaseIndexNear({startDate, phases}, date) {
  const weeksGone = daysBetween(startDate, date) / 7;
  const hasBegun = (_phase, index) =>
    weeksOfPhases(phases.slice(0, index)) <= weeksGone;
  return Math.max(0, phases.findLastIndex(hasBegun));
}
