// What a letter says of a period. The figures are those of the Progress screen.
import {dateIn} from '#domain/calendar.js';
import {
  holdsOf,
  isItemHeld,
  itemHoldsOf,
  pausesOf,
  phaseOn,
  publishedPlans,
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

async function plansIn(db, care, period) {
  const plans = overlapping(
    publishedPlans(care)
      .filter(({startDate, runsUntil}) => startDate <= runsUntil)
      .map((plan) => ({...plan, from: plan.startDate, until: plan.runsUntil})),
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
      })),
  }));
}

/** The last plan that ran in the period, with the items of the phase that it had reached. */
function lastPlanOf(plans, care, {to}, today) {
  const plan = plans.at(-1);
  if (!plan) return null;
  const day = earlier(plan.until, to);
  const phase = phaseOn(care, day);
  const items = plan.items
    .filter((item) => phase?.planId !== plan.id || isInPhase(item, phase.index))
    .map((item) => ({...item, isHeld: isItemHeld(care, item, day)}));
  return {...plan, phase, items, isCurrent: plan.until >= today && to >= today};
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
  const plans = await plansIn(db, care, period);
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
    plans,
    lastPlan: lastPlanOf(plans, care, period, patientToday),
    pauses: overlapping(pausesOf(care), period),
    holds: overlapping([...holdsOf(care), ...itemHoldsOf(care)], period),
    alerts: (await alertsIn(db, id, period)).map(alertView),
    followUps: withNotes ? await followUpsIn(db, id, period) : [],
  };
}
