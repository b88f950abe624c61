import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import {addDays, datesFrom} from '../calendar.js';
import {isPausedOn, isScheduled, planIdOn, sessionsOn} from '../care/index.js';
import {isFlagged} from '../sessions/alerts.js';

/** Each date's highest pain-after score. A date with no score is absent. */
export function painByDate(sessions) {
  const pain = new Map();
  for (const {date, painAfter} of sessions) {
    if (painAfter == null) continue;
    pain.set(date, Math.max(painAfter, pain.get(date) ?? 0));
  }
  return pain;
}

/** What the device reported, to a tenth of a minute, aborted runs included. */
export const minutesRun = (sessions) =>
  Math.round(
    10 *
      sumBy(
        sessions.flatMap(({deviceRuns}) => deviceRuns),
        'minutes',
      ),
  ) / 10;

function startsPlan(care, date) {
  const planId = planIdOn(care, date);
  return planId !== null && planId !== planIdOn(care, addDays(date, -1));
}

/** One row per date of a journal, as the chart and its table show it. */
export function daySeries(care, {items, sessions}, {from, to}) {
  const sessionsByDate = groupBy(sessions, 'date');
  const pain = painByDate(sessions);
  const electroItems = items.filter(({type}) => type === 'electro');

  return datesFrom(from, to).map((date) => {
    const recorded = sessionsByDate[date] ?? [];
    const {scheduled, completed} = sessionsOn(care, date);
    const done = recorded.filter((session) => session.done).length;
    return {
      date,
      scheduled,
      completed,
      extra: Math.max(0, done - completed),
      pain: pain.get(date) ?? null,
      electroScheduled: electroItems.some((item) =>
        isScheduled(care, item, date),
      ),
      electroMinutes: minutesRun(recorded),
      overCurrent: recorded.some((session) => session.overCurrent),
      flagged: recorded.some(isFlagged),
      paused: isPausedOn(care, date),
      planStarts: startsPlan(care, date),
    };
  });
}

function stateOf(session, date, today) {
  if (session) return session.done ? 'done' : 'not-done';
  if (date === today) return 'due';
  return date < today ? 'missed' : 'upcoming';
}

/** A date's scheduled items in the plan's order, then its extra sessions. */
export function dayAgenda(care, {items, sessions}, date, today) {
  const recorded = sessions.filter((session) => session.date === date);
  return items
    .map((item) => {
      const session = recorded.find(({planItemId}) => planItemId === item.id);
      return {
        item,
        session,
        extra: !isScheduled(care, item, date),
        state: stateOf(session, date, today),
      };
    })
    .filter(({session, extra}) => session || !extra)
    .sort((a, b) => a.extra - b.extra);
}
