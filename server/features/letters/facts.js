// What a letter says of a period. The figures are those of the Progress screen.
import {addDays, dateIn, datesFrom} from '#domain/calendar.js';
import {
  holdsOf,
  isItemHeld,
  itemHoldsOf,
  pausesOf,
  phaseOn,
  planIdOn,
  plansThatRun,
} from '#domain/care/index.js';
import {inReadingOrder} from '#domain/goals/goals.js';
import {outcomesOf} from '#domain/measures/series.js';
import {isInPhase} from '#domain/plans/phases.js';
import {invalid} from '../../base/core/errors.js';
import {goalsOf} from '../follow-ups/goals.js';
import {factsOf} from '../follow-ups/store.js';
import {todayOf} from '../patients/store.js';
import {ITEM_COLUMNS, itemView} from '../plans/items.js';
import {alertView} from '../sessions/alerts.js';
import {progressOfPatient} from '../sessions/journal.js';

const earlier = (a, b) => (a < b ? a : b);

const overlapping = (spans, {from, to}) =>
  spans.filter((span) => span.from <= to && (span.until ?? to) >= from);

/** Whether an item is in a phase that the plan went through between two of its dates. */
function phaseTestFor(care, plan, dates) {
  const [first, last] = dates
    .map((date) => phaseOn(care, date))
    .map((phase) => (phase?.planId === plan.id ? phase.index : undefined));
  return ({phases}) =>
    !phases || phases.some((index) => !(index < first || index > last));
}

/** The plans of a period, each with the items that it reached. */
async function plansIn(db, care, period) {
  const plans = overlapping(
    plansThatRun(care).map((plan) => ({
      ...plan,
      from: plan.runsFrom,
      until: plan.runsUntil,
    })),
    period,
  );
  if (plans.length === 0) return [];
  const rows = await db
    .selectFrom('planItems')
    .select([...new Set([...ITEM_COLUMNS, 'planId', 'position'])])
    .where(
      'planId',
      'in',
      plans.map(({id}) => id),
    )
    .orderBy('position')
    .execute();
  return plans.map((plan) => ({
    ...plan,
    items: rows
      .filter(({planId}) => planId === plan.id)
      .map((row) => ({
        ...itemView(row),
        planId: plan.id,
        position: row.position,
      }))
      .filter(
        phaseTestFor(care, plan, [plan.from, earlier(plan.until, period.to)]),
      ),
  }));
}

/** A plan that was published after today's exercises takes over tomorrow, and is the current one. */
function lastPlannedDate(care, period, today) {
  const tomorrow = addDays(today, 1);
  const next = period.to >= today && planIdOn(care, tomorrow);
  if (next && next !== planIdOn(care, today)) return tomorrow;
  return datesFrom(period.from, period.to).findLast((date) =>
    planIdOn(care, date),
  );
}

/** The last plan of the period, with the items of the phase that it had reached. */
async function lastPlanOf(db, care, period, today) {
  const date = lastPlannedDate(care, period, today);
  if (!date) return null;
  const plans = await plansIn(db, care, {from: date, to: date});
  const plan = plans.find(({id}) => id === planIdOn(care, date));
  const phase = phaseOn(care, date);
  const items = plan.items
    .filter((item) => !phase || isInPhase(item, phase.index))
    .map((item) => ({...item, isHeld: isItemHeld(care, item, date)}));
  return {...plan, phase, items, isCurrent: date >= today};
}

const followUpsIn = (db, patientId, {from, to}) =>
  db
    .selectFrom('followUps')
    .select([
      'date',
      'channel',
      'outcome',
      'findings',
      'painScore',
      'measurements',
      'amendedAt',
    ])
    .where('patientId', '=', patientId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('enteredInErrorAt', 'is', null)
    .orderBy('date')
    .orderBy('sequence')
    .execute();

const alertsIn = (db, patientId, {from, to}) =>
  db
    .selectFrom('alerts')
    .innerJoin('sessions', 'sessions.id', 'alerts.sessionId')
    .selectAll('alerts')
    .where('alerts.patientId', '=', patientId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('alerts.id')
    .execute();

/** The period up to today, so that days to come do not read as missed. */
function elapsedPart({from, to}, today) {
  if (from > today) {
    throw invalid({from: `Start the period by today, ${today}.`});
  }
  return {from, to: earlier(to, today)};
}

/** The therapist's own notes on the profile and on alerts stay out of it. */
export async function letterFacts(ctx, {withNotes, ...asked}) {
  const {db, account, record: patient, now} = ctx;
  const {id, care} = patient;
  const therapistToday = dateIn(account.timeZone, now);
  const patientToday = todayOf(patient, now);
  const period = elapsedPart(
    asked,
    [therapistToday, patientToday].sort().at(-1),
  );
  const goals = await goalsOf(ctx, id);
  return {
    period,
    writtenOn: therapistToday,
    endedOn:
      patient.dischargedAt && dateIn(patient.timeZone, patient.dischargedAt),
    // The patient's day can be behind the therapist's.
    progress: await progressOfPatient(db, patient, {
      from: earlier(period.from, patientToday),
      to: earlier(period.to, patientToday),
    }),
    goals: inReadingOrder(goals).filter(({state}) => state !== 'dropped'),
    outcomes: outcomesOf(await factsOf(ctx, id), goals, period),
    plans: withNotes ? await plansIn(db, care, period) : [],
    lastPlan: await lastPlanOf(db, care, period, patientToday),
    pauses: overlapping(pausesOf(care), period),
    holds: overlapping([...holdsOf(care), ...itemHoldsOf(care)], period),
    alerts: (await alertsIn(db, id, period)).map(alertView),
    followUps: withNotes ? await followUpsIn(db, id, period) : [],
  };
}
