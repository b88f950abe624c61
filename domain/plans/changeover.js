import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {addDays} from '../calendar.js';
import {placedItems} from '../care/changes.js';
import {
  changeoverDate,
  isItemAhead,
  planIdOn,
  withPublishedPlan,
} from '../care/index.js';
import {itemChanges} from './changes.js';
import {itemsOfPhase, phaseSpanOn} from './phases.js';

export const lastDayOf = ({startDate, weeks}) =>
  addDays(startDate, weeks * 7 - 1);

const later = (a, b) => (a > b ? a : b);

/** The plan whose doses the patient will have followed last when `plan` starts. */
export const precedingPlanId = (care, plan, today) =>
  planIdOn(care, later(addDays(plan.startDate, -1), today)) ??
  care.plans.at(-1)?.id ??
  null;

/**
 * What the patient would go on doing until `draft` takes over, although it drops or
 * lowers it: `{item, kind}`, with kind 'dropped' or 'lowered'.
 */
export function itemsToStop(care, plans, draft, today) {
  const after = withPublishedPlan(care, draft, today);
  const phase = phaseSpanOn(
    {phases: [], ...draft},
    changeoverDate(care, draft, today),
  );
  const coming = phase ? itemsOfPhase(draft.items, phase.index) : draft.items;
  return plans.flatMap((plan) => {
    const running = placedItems([plan]).filter((item) =>
      isItemAhead(after, item, today),
    );
    // Phase by phase, or an exercise's second dose would read as dropped.
    const indexes = uniq([0, ...running.flatMap(({phases}) => phases ?? [])]);
    const falls = indexes
      .flatMap((index) => itemChanges(itemsOfPhase(running, index), coming))
      .filter(({fall}) => fall);
    return uniqBy(falls, 'earlier').map(({earlier, kind}) => ({
      item: earlier,
      kind: kind === 'removed' ? 'dropped' : 'lowered',
    }));
  });
}
