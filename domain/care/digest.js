/*
 * The care digest holds the facts from which a patient's schedule, status and
 * adherence follow for any date, so that a list needs no plans and no sessions.
 * Days are day numbers. Every function here returns a new digest.
 *
 *   plans           in order of publishing:
 *     first, last     the days that it was written for
 *     until           its last day, after later plans and discharge
 *     items           each item's rhythm, in the plan's order
 *     done            by item type, a tally per day of the sessions that count
 *     marks           by day, for the days where single bouts matter
 *    and where they apply:
 *     from            its first day, if it takes over a course under way
 *     outcome         'superseded' or 'completed', once something has closed it
 *     phases          {first, title, rises}
 *     stops           by an item's position, the day that it was stopped
 *     awaitsLink      until the patient's app can see it
 *     countsFrom      the day of that link, or an earlier one that was filled in
 *     entered         a tally of the days that were entered from paper, or for a time without a link
 *     unreviewed      it has not been checked against the reviewed contraindications
 *   pauses, holds, discharges, paper   spans; `holds` are of all electrotherapy
 *   unlinked        spans between the loss of a link and the next one
 *   itemHolds       {id, type, name, side, span, receivedAt, lineages, items}
 *   lastCompleted   the day of the latest completed session, extra or not
 */
import {dateOfDayNumber, dayNumber} from '../calendar.js';
import {phaseSpans} from '../plans/phases.js';
import {withHoldsFollowing} from './holds.js';
import {hasBegun, recounted} from './recording.js';
import {rhythmOf} from './rhythm.js';
import {before, spanOn, withSpan} from './spans.js';

export const NO_CARE = Object.freeze({
  plans: [],
  pauses: [],
  holds: [],
  discharges: [],
  lastCompleted: null,
});

const closePlans = (plans, {stopDay, today, outcome}) =>
  plans.map((plan) => ({
    ...plan,
    until: Math.min(plan.until, stopDay - 1),
    outcome: plan.outcome ?? (plan.last < today ? 'completed' : outcome),
  }));

/** The first date that earlier plans give up. They keep a day that the patient has begun. */
export function changeoverDate(care, {startDate}, todayDate) {
  const today = dayNumber(todayDate);
  // The day after, too, where "today" has gone back.
  const begun = [today + 1, today].find((day) => hasBegun(care, day));
  return dateOfDayNumber(
    Math.max(dayNumber(startDate), (begun ?? today - 1) + 1),
  );
}

function digestOfPlan(plan) {
  const {id, title, phases = []} = plan;
  const first = dayNumber(plan.startDate);
  const last = first + plan.weeks * 7 - 1;
  return {
    id,
    title,
    first,
    last,
    until: last,
    items: plan.items.map((item) => rhythmOf(item, phases)),
    done: {exercise: '', electro: ''},
    marks: {},
    ...(phases.length > 0 && {
      phases: phaseSpans(plan).map((phase) => ({
        first: dayNumber(phase.from),
        title: phase.title,
        rises: phase.rises,
      })),
    }),
  };
}

/** A plan that is changed before its start never runs, so the one before it runs on. */
function withoutWaiting({plans, holds}, planId, today) {
  const waiting = plans.at(-1);
  if (!planId || waiting?.id !== planId || waiting.first <= today) return plans;
  const eve = waiting.first - 1;
  // A hold that 0.2.0 set to end with the old plan must not end while that runs.
  const mayRunOn = holds.at(-1)?.[1] !== eve;
  return plans.map((plan) => {
    if (plan === waiting) return {...plan, until: eve};
    const isCutByIt = plan.until === eve && plan.outcome === 'superseded';
    return mayRunOn && isCutByIt && plan.first <= eve
      ? {...plan, until: plan.last}
      : plan;
  });
}

export function withPublishedPlan(care, plan, todayDate, {awaitsLink} = {}) {
  const today = dayNumber(todayDate);
  const stopDay = dayNumber(changeoverDate(care, plan, todayDate));
  const added = {
    ...digestOfPlan(plan),
    ...(plan.continues && {from: Math.max(today, dayNumber(plan.startDate))}),
    ...(awaitsLink && {awaitsLink}),
  };
  const earlier = withoutWaiting(care, plan.continues, today);
  const closed = closePlans(earlier, {
    stopDay,
    today,
    outcome: 'superseded',
  });
  return withHoldsFollowing({...care, plans: [...closed, added]}, plan);
}

/** `from` is the pause's first day. */
export const withoutPause = (care, from) =>
  recounted({
    ...care,
    pauses: care.pauses.filter(([first]) => first !== dayNumber(from)),
  });

/** `replaces` is the first day of a pause whose dates are being corrected. */
export function withPause(care, {from, until, replaces}) {
  const kept = care.pauses.filter(
    ([first]) => !replaces || first !== dayNumber(replaces),
  );
  const added = [dayNumber(from), until ? dayNumber(until) : null];
  return recounted({...care, pauses: withSpan(kept, added)});
}

/** Ends today's pause, or else calls off the next one. */
export function withResume(care, todayDate) {
  const today = dayNumber(todayDate);
  const ended =
    spanOn(care.pauses, today) ?? care.pauses.find(([first]) => first > today);
  return recounted({
    ...care,
    pauses: care.pauses.flatMap((pause) =>
      pause === ended ? before([pause], today) : [pause],
    ),
  });
}

/** Holds stay, since their reasons outlive a readmission. */
export function withDischarge(care, todayDate) {
  const today = dayNumber(todayDate);
  return {
    ...care,
    plans: closePlans(care.plans, {
      stopDay: today,
      today,
      outcome: 'completed',
    }),
    pauses: before(care.pauses, today),
    discharges: withSpan(care.discharges, [today, null]),
  };
}

export const withReadmission = (care, today) =>
  recounted({...care, discharges: before(care.discharges, dayNumber(today))});

/** Without a link, nobody could have reported the days since the last session either. */
export function withPaper(care, today, {isLinked}) {
  const first = isLinked ? dayNumber(today) : (care.lastCompleted ?? -1) + 1;
  return {...care, paper: withSpan(care.paper ?? [], [first, null])};
}

export const withoutPaper = (care, today) =>
  care.paper ? {...care, paper: before(care.paper, dayNumber(today))} : care;

export const withoutLink = (care, today) => ({
  ...care,
  unlinked: withSpan(care.unlinked ?? [], [dayNumber(today), null]),
});

export const withLink = (care, today) => ({
  ...withoutPaper(care, today),
  ...(care.unlinked && {unlinked: before(care.unlinked, dayNumber(today))}),
  plans: care.plans.map(({awaitsLink, ...plan}) =>
    awaitsLink ? {...plan, countsFrom: dayNumber(today)} : plan,
  ),
});

/** `planIds` are the plans that the reviewed contraindications were not checked against. */
export const withUnreviewed = (care, planIds) => ({
  ...care,
  plans: care.plans.map(({unreviewed, ...plan}) =>
    planIds.includes(plan.id) ? {...plan, unreviewed: true} : plan,
  ),
});
