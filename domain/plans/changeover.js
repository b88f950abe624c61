import {addDays} from '../calendar.js';
import {placedItems} from '../care/changes.js';
import {
  changeoverDate,
  isItemAhead,
  planIdOn,
  publishedPlans,
  withPublishedPlan,
} from '../care/index.js';
import {itemChanges} from './changes.js';
import {itemsOfPhase, phaseSpanOn} from './phases.js';

export const lastDayOf = ({startDate, weeks}) =>
  addDays(startDate, weeks * 7 - 1);

const later = (a, b) => (a > b ? a : b);

/**
 * What publishing today would do to the patient's calendar. `day` is the first
 * day from now that the plan decides. `before` is the last plan to run up to then,
 * with its last day, and `restDays` says that days without a plan lie between.
 */
export function changeover(care, plan, today) {
  const day = changeoverDate(care, plan, today);
  const eve = addDays(day, -1);
  const before = publishedPlans(care)
    .filter(({runsUntil}) => runsUntil >= today)
    .map(({title, startDate, runsUntil}) => ({
      title,
      startDate,
      until: runsUntil < eve ? runsUntil : eve,
    }))
    .findLast(({startDate, until}) => startDate <= until);
  const lastDay = lastDayOf(plan);
  return {
    day,
    lastDay,
    before: before ? {title: before.title, until: before.until} : null,
    restDays: Boolean(before) && before.until < eve,
    isBackdated: plan.startDate < today && !plan.continues,
    isOver: lastDay < today,
  };
}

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
    return itemChanges(running, coming)
      .filter(({fall}) => fall)
      .map(({earlier, kind}) => ({
        item: earlier,
        kind: kind === 'removed' ? 'dropped' : 'lowered',
      }));
  });
}
