// The changes that a therapist makes to a patient's care. The server applies them,
// and the app applies them first, to show their effect.
import {dayNumber} from '../calendar.js';
import {phaseChanges} from '../plans/changes.js';
import {withLineages} from '../plans/lineage.js';
import {
  withDischarge,
  withPause,
  withPublishedPlan,
  withResume,
  withUnreviewed,
  withoutPause,
} from './digest.js';
import {
  ALL_ELECTROTHERAPY,
  asOf,
  holdIdOf,
  itemsOnHold,
  withHold,
  withItemHold,
  withRelease,
  withStop,
} from './holds.js';
import {DAYS_IN_REACH} from './recording.js';

/** Every item of `plans`, with its `planId` and `position`. */
export const placedItems = (plans) =>
  plans.flatMap(({id: planId, items}) =>
    items.map((item, position) => ({...item, planId, position})),
  );

/** The plans that a change made today can touch: those that have not ended, or only just. */
export const planIdsInReach = (care, today) =>
  care.plans
    .filter(({until}) => until >= dayNumber(today) - DAYS_IN_REACH)
    .map(({id}) => id);

const itemWithId = (plans, itemId) =>
  placedItems(plans).find(({id}) => id === itemId);

// A list of patients has no plans to compare, so it is told what rises.
const risesInto = (plan, index) =>
  index === 0
    ? undefined
    : phaseChanges(plan, index)
        .filter(({rise}) => rise)
        .map(({item}) => item.name);

const asDigested = (plan) => ({
  ...plan,
  items: withLineages(plan.items),
  phases: (plan.phases ?? []).map((phase, index) => ({
    ...phase,
    rises: risesInto(plan, index),
  })),
});

// An item with no day left can gain some, if the next plan is put off.
const unendedPlanIds = (care, today) =>
  care.plans.filter(({until}) => until >= dayNumber(today)).map(({id}) => id);

// The tick on publishing is for the new plan, and not for those that still run.
function withReviewOf(care, planId, patient, today) {
  if (patient.contraindications === patient.reviewedContraindications) {
    return care;
  }
  return withUnreviewed(
    care,
    unendedPlanIds(care, today).filter((id) => id !== planId),
  );
}

/** A hold that is released for the new plan stays off the old one, as a stop. */
function publish(before, change, {patient, today, plans}) {
  const {plan, stop = [], release = []} = change;
  const stopped = [
    ...stop.flatMap((id) => itemWithId(plans, id) ?? []),
    ...release.flatMap((holdId) => itemsOnHold(before, holdId)),
  ];
  let care = withPublishedPlan(before, asDigested(plan), today, {
    awaitsLink: !patient.linkedAppUserId,
  });
  const unended = unendedPlanIds(care, today);
  for (const item of stopped) {
    if (unended.includes(item.planId)) care = withStop(care, item, today);
  }
  for (const holdId of release) care = withRelease(care, holdId, today);
  return withReviewOf(care, plan.id, patient, today);
}

function hold(care, {planItemId}, {today, plans}) {
  if (!planItemId) return withHold(care, today);
  const inReach = planIdsInReach(care, today);
  return withItemHold(
    care,
    itemWithId(plans, planItemId),
    plans.filter(({id}) => inReach.includes(id)),
    today,
  );
}

/** The hold that a release of `planItemId` would end, if it is open. */
export function holdIdFor(care, {planItemId}, plans) {
  if (!planItemId) return ALL_ELECTROTHERAPY;
  const item = itemWithId(plans, planItemId);
  return (item && holdIdOf(care, item)) ?? planItemId;
}

const APPLIERS = {
  publish,
  hold,
  release: (care, change, {today, plans}) =>
    withRelease(care, holdIdFor(care, change, plans), today),
  pause: withPause,
  'remove-pause': (care, {from}) => withoutPause(care, from),
  resume: (care, _change, {today}) => withResume(care, today),
  discharge: (care, _change, {today}) => withDischarge(care, today),
};

/**
 * The patient's digest after `change`. `plans` are the published ones
 * in reach, and that of an item which the change names, each with its items in order.
 *
 *   {kind: 'publish', plan, stop?: item ids, release?: hold ids}
 *   {kind: 'hold' | 'release', planItemId?}    with no item, all electrotherapy
 *   {kind: 'pause', from, until?, replaces?}   {kind: 'remove-pause', from}
 *   {kind: 'resume' | 'discharge'}
 */
export const applyChange = (patient, change, today, plans = []) =>
  APPLIERS[change.kind](asOf(patient.care, today), change, {
    patient,
    today,
    plans,
  });
