// Edits of a draft's `{phases, items}` that must keep the items' phase indexes true.
// They read no number but those indexes, so they serve a form's typed values too.
import {MOST_ITEMS, MOST_ITEMS_A_PHASE, MOST_PHASES} from './limits.js';
import {isInPhase, itemsOfPhase} from './phases.js';

/** How many more items the phase at `index` can take. */
export const roomIn = ({items}, index) =>
  Math.min(
    MOST_ITEMS - items.length,
    MOST_ITEMS_A_PHASE - itemsOfPhase(items, index).length,
  );

export const isOverfull = (plan) =>
  plan.phases.length > MOST_PHASES ||
  [0, ...plan.phases.keys()].some((index) => roomIn(plan, index) < 0);

/** The indexes of the phases in which an item runs. */
export const phasesOf = (item, phases) => item.phases ?? [...phases.keys()];

/** The new last phase starts with the items of the one before it. */
export function withPhaseAdded({phases, items}, phase) {
  const added = phases.length;
  return {
    phases: [...phases, phase],
    items: items.map((item) =>
      item.phases?.includes(added - 1)
        ? {...item, phases: [...item.phases, added]}
        : item,
    ),
  };
}

/** Items that ran in no other phase go with it. Without its only phase, a plan is a simple one. */
export function withoutPhase({phases, items}, index) {
  if (phases.length === 1) {
    return {phases: [], items: items.map((item) => ({...item, phases: null}))};
  }
  const renumbered = (item) => ({
    ...item,
    phases:
      item.phases
        ?.filter((each) => each !== index)
        .map((each) => (each > index ? each - 1 : each)) ?? null,
  });
  return {
    phases: phases.filter((_phase, each) => each !== index),
    items: items
      .filter((item) => !(item.phases?.length === 1 && isInPhase(item, index)))
      .map(renumbered),
  };
}

/** The item without that phase, or null if it then has none. */
export function outOfPhase(item, phases, index) {
  const left = phasesOf(item, phases).filter((each) => each !== index);
  return left.length > 0 ? {...item, phases: left} : null;
}

/** One item as two, so that its dose can differ from the phase at `index` on. */
export function splitAt(item, phases, index) {
  const all = phasesOf(item, phases);
  return [
    {...item, phases: all.filter((each) => each < index)},
    {...item, phases: all.filter((each) => each >= index)},
  ];
}

/**
 * A template's phases follow those that the plan has. One without phases goes
 * into the phase at `index`.
 */
export function withTemplateAdded(plan, template, index) {
  const before = plan.phases.length;
  const phases = [...plan.phases, ...template.phases];
  if (before === 0) return {phases, items: [...plan.items, ...template.items]};
  if (template.phases.length === 0) {
    const added = template.items.map((item) => ({...item, phases: [index]}));
    return {phases, items: [...plan.items, ...added]};
  }
  const placed = ({phases: own, items}, offset) =>
    items.map((item) => ({
      ...item,
      phases: phasesOf(item, own).map((each) => each + offset),
    }));
  return {phases, items: [...placed(plan, 0), ...placed(template, before)]};
}
