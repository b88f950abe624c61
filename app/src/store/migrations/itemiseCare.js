// Format 2 kept a count per weekday in each care digest, where there is now a line for each
// item. This keeps the saved copy readable offline, until the server's own replaces it.
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import {FIRST_SHARDS} from '../records/shards';
import {UNREADABLE} from '../vault';
import {rewriteFolder} from './rewriteFolder';

const TYPES = ['exercise', 'electro'];

const countsOf = (tally) => [...tally].map((each) => each.charCodeAt(0) - 48);
const bitsOf = (days) => days.reduce((bits, day) => bits + 2 ** (day - 1), 0);
const covers = (spans, day) =>
  spans.some(([first, last]) => first <= day && day <= (last ?? Infinity));

/** Items with the same counts, for a plan whose own are not on the phone. */
const standInsFor = (due) =>
  TYPES.flatMap((type) => {
    const counts = countsOf(due[type]);
    return Array.from({length: Math.max(0, ...counts)}, (_, index) => ({
      type,
      days: counts.flatMap((count, day) => (count > index ? [day + 1] : [])),
    }));
  });

function itemised(care, plan, itemsByPlan) {
  const {due, ...rest} = plan;
  if (!due) return plan;
  const counts = (type, day) =>
    care.plans.find(({first, until}) => first <= day && day <= until) ===
      plan &&
    !covers(care.pauses, day) &&
    !(type === 'electro' && covers(care.holds, day));
  return {
    ...rest,
    items: (itemsByPlan[plan.id] ?? standInsFor(due)).map(({type, days}) => [
      TYPES.indexOf(type),
      bitsOf(days),
      1,
    ]),
    done: mapValues(plan.done, (tally, type) =>
      [...tally]
        .map((count, index) => (counts(type, plan.first + index) ? count : '0'))
        .join(''),
    ),
    marks: {},
  };
}

const placed = (journal) => ({
  ...journal,
  items: Object.values(groupBy(journal.items, 'planId')).flatMap((items) =>
    items.map((item, position) => ({...item, position})),
  ),
  sessions: journal.sessions.map((session) => ({bout: 1, ...session})),
});

async function itemsOnPhone(details) {
  const itemsByPlan = {};
  await rewriteFolder(details, 'patientSessions', (journal) => {
    Object.assign(itemsByPlan, groupBy(journal.items, 'planId'));
    return placed(journal);
  });
  for (const [, plans] of await details.readFolder('patientPlans')) {
    if (plans === UNREADABLE) continue;
    for (const {id, items} of plans.items) itemsByPlan[id] = items;
  }
  return itemsByPlan;
}

export async function itemiseCare({records, details}) {
  const itemsByPlan = await itemsOnPhone(details);
  const changes = {};
  (await records.read(FIRST_SHARDS)).forEach((shard, index) => {
    if (!shard?.patient) return;
    const patient = mapValues(shard.patient, ({care, ...facts}) => ({
      ...facts,
      care: {
        ...care,
        plans: care.plans.map((plan) => itemised(care, plan, itemsByPlan)),
      },
    }));
    changes[FIRST_SHARDS[index]] = {...shard, patient};
  });
  await records.write(changes);
}
