// What a change will do, read from the digest that applying it gives.
import uniq from 'lodash/uniq.js';
import {addDays, datesFrom, dayNumber} from '../calendar.js';
import {applyChange, placedItems} from './changes.js';
import {asOf, itemsOnHold, openHolds} from './holds.js';
import {countedBouts} from './marks.js';
import {boutsOf} from './rhythm.js';
import {isScheduled, planById, planIdOn} from './schedule.js';
import {
  isItemAhead,
  isPausedOn,
  nextDateOf,
  planStanding,
  publishedPlans,
} from './standing.js';

function askedOn(care, items, date) {
  const planId = planIdOn(care, date);
  const plan = planById(care, planId);
  return {
    date,
    planId,
    planTitle: plan?.title ?? null,
    paused: isPausedOn(care, date),
    asked: items
      .filter((item) => isScheduled(care, item, date))
      .map((item) => ({
        item,
        bouts: boutsOf(plan.items[item.position]),
        done: countedBouts(plan, item.position, dayNumber(date)),
      })),
  };
}

const firstAskedFrom = (care, items, from) =>
  publishedPlans(care)
    .flatMap(({startDate, runsUntil}) =>
      datesFrom(startDate > from ? startDate : from, runsUntil),
    )
    .sort()
    .find((date) => items.some((item) => isScheduled(care, item, date)));

const plansUnder = (care, hold, today) =>
  itemsOnHold(care, hold.id)
    .filter((item) => isItemAhead(care, item, today))
    .map(({planId}) => planId);

/** The date on which a change that lies ahead has run its course. */
function turningDate(care, change, today) {
  if (change.kind === 'publish') return nextDateOf(care, change.plan.id, today);
  return change.kind === 'pause' && change.until && addDays(change.until, 1);
}

/**
 * `days` are today, the next day with anything to do, and the first such day of a
 * new plan or after a pause. `ended` are the plans that stop today, `cancelled` those
 * that were waiting to start, and `holds` those that go on keeping something off.
 * A plan that goes on in a new version is in neither, unless its start is moved.
 */
export function effectOf(patient, change, today, plans) {
  const before = asOf(patient.care, today);
  const care = applyChange(patient, change, today, plans);
  const items = placedItems(change.plan ? [...plans, change.plan] : plans);
  const tomorrow = addDays(today, 1);
  const turn = turningDate(care, change, today);
  const dates = [
    today,
    firstAskedFrom(care, items, tomorrow),
    turn > tomorrow && firstAskedFrom(care, items, turn),
  ];
  const goesOn = ({id}) => id === change.plan?.continues;
  const endedWhile = (standing) =>
    publishedPlans(before).filter(
      ({id}) =>
        planStanding(before, id, today) === standing &&
        planStanding(care, id, today) === 'ended',
    );
  return {
    care,
    days: uniq(dates.filter(Boolean)).map((date) => askedOn(care, items, date)),
    keepsToday:
      change.plan?.startDate <= today &&
      ![null, change.plan.id].includes(planIdOn(care, today)),
    ended: endedWhile('running').filter((plan) => !goesOn(plan)),
    cancelled: endedWhile('next').filter(
      (plan) => !goesOn(plan) || plan.startDate !== change.plan.startDate,
    ),
    holds: openHolds(care)
      .map((hold) => ({...hold, planIds: plansUnder(care, hold, today)}))
      .filter(({planIds}) => planIds.length > 0),
  };
}
