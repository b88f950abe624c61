// Gives each care digest its items and marks. Until now it tallied every session on an
// item's weekdays, and left out on reading those of paused, held and replaced days.
import groupBy from 'lodash/groupBy.js';

const DAY_MS = 86_400_000;
const RECENT_DAYS = 2;
const [REPORTED, COUNTED, EXTRA, DEVICE_RAN] = [1, 2, 4, 8];

const dayOf = (date) => Date.parse(date) / DAY_MS;
const weekdayOf = (date) => new Date(date).getUTCDay() || 7;
const covers = (spans, day) =>
  spans.some(([first, last]) => first <= day && day <= (last ?? Infinity));
const asTally = (counts) =>
  Array.from(counts, (count = 0) => String.fromCharCode(48 + count)).join('');

const ownerOf = (care, day) =>
  covers(care.discharges, day)
    ? undefined
    : care.plans.find(({first, until}) => first <= day && day <= until);

function fateOf(care, plan, item, {date, done, runId}) {
  const day = dayOf(date);
  const isOwn = ownerOf(care, day) === plan;
  const isWritten =
    day <= plan.last && item.details.days.includes(weekdayOf(date));
  const isHeld = item.type === 'electro' && covers(care.holds, day);
  const counts =
    done && isWritten && isOwn && !isHeld && !covers(care.pauses, day);
  const completion = counts ? COUNTED : EXTRA;
  return {
    day,
    counts,
    mark: REPORTED | (done ? completion : 0) | (runId ? DEVICE_RAN : 0),
    isLasting: done && isWritten && !counts,
  };
}

function convertedPlan(care, plan, items, sessionsByItem, lastDay) {
  const done = {exercise: [], electro: []};
  const marks = {};
  const kept = new Set();
  for (const item of items) {
    for (const session of sessionsByItem[item.id] ?? []) {
      const {day, counts, mark, isLasting} = fateOf(care, plan, item, session);
      (marks[day] ??= [])[item.position] = mark;
      if (isLasting || day >= lastDay - RECENT_DAYS) kept.add(day);
      const tally = done[item.type];
      if (counts) tally[day - plan.first] = (tally[day - plan.first] ?? 0) + 1;
    }
  }
  const {due, ...rest} = plan;
  return {
    ...rest,
    items: items.map(({type, details}) => [
      type === 'electro' ? 1 : 0,
      details.days.reduce((bits, weekday) => bits | (1 << (weekday - 1)), 0),
      1,
    ]),
    done: {exercise: asTally(done.exercise), electro: asTally(done.electro)},
    marks: Object.fromEntries(
      [...kept].map((day) => [day, asTally(marks[day])]),
    ),
  };
}

async function convertedCare(db, {id, care, linkedAppUserId}) {
  const items = await db
    .selectFrom('planItems')
    .select(['id', 'planId', 'type', 'position', 'details'])
    .where('patientId', '=', id)
    .orderBy('position')
    .execute();
  const sessions = await db
    .selectFrom('sessions')
    .select(['planItemId', 'date', 'done'])
    .select((row) =>
      row
        .selectFrom('deviceRuns')
        .select('deviceRuns.id')
        .whereRef('sessionId', '=', 'sessions.id')
        .limit(1)
        .as('runId'),
    )
    .where('patientId', '=', id)
    .orderBy('date', 'desc')
    .execute();
  const itemsByPlan = groupBy(items, 'planId');
  const sessionsByItem = groupBy(sessions, 'planItemId');
  const lastDay = sessions.length > 0 ? dayOf(sessions[0].date) : 0;
  const awaitsLink = (plan) =>
    !linkedAppUserId && (sessions.length === 0 || plan.outcome === undefined);
  return {
    ...care,
    plans: care.plans.map((plan) => ({
      ...convertedPlan(
        care,
        plan,
        itemsByPlan[plan.id],
        sessionsByItem,
        lastDay,
      ),
      ...(awaitsLink(plan) && {awaitsLink: true}),
    })),
  };
}

export async function up(db) {
  const patients = await db
    .selectFrom('patients')
    .select(['id', 'care', 'linkedAppUserId'])
    .execute();
  for (const patient of patients.filter(({care}) => care.plans.length > 0)) {
    await db
      .updateTable('patients')
      .set({care: JSON.stringify(await convertedCare(db, patient))})
      .where('id', '=', patient.id)
      .execute();
  }
}
