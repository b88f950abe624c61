import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import {datesFrom} from '../calendar.js';
import {
  isDayFollowed,
  isExtra,
  isHeldBack,
  isPausedOn,
  isScheduled,
  sessionsOn,
  takesOverOn,
} from '../care/index.js';
import {isFlagged} from '../sessions/alerts.js';

/** Each date's highest score, after a session or in a follow-up. A date with none is absent. */
export function painByDate(sessions, followUps = []) {
  const pain = new Map();
  const note = (date, score) =>
    score != null && pain.set(date, Math.max(score, pain.get(date) ?? 0));
  for (const {date, painAfter} of sessions) note(date, painAfter);
  for (const {date, painScore, enteredInErrorAt} of followUps) {
    if (!enteredInErrorAt) note(date, painScore);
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

/** One row per date of a journal, as the chart and its table show it. */
export function daySeries(care, {items, sessions, followUps}, {from, to}) {
  const sessionsByDate = groupBy(sessions, 'date');
  const pain = painByDate(sessions, followUps);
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
      planStarts: takesOverOn(care, date),
    };
  });
}

function stateOf(session, {care, item, date, today}) {
  if (session) return session.done ? 'done' : 'not-done';
  if (!isScheduled(care, item, date)) return 'held';
  if (date > today) return 'upcoming';
  if (!isDayFollowed(care, date)) return 'unreported';
  return date === today ? 'due' : 'missed';
}

function boutsOf(sessions, place) {
  const {care, item, date} = place;
  const isOffered =
    isScheduled(care, item, date) || isHeldBack(care, item, date);
  const prescribed = isOffered ? range(1, (item.timesPerDay ?? 1) + 1) : [];
  const numbers = new Set([...prescribed, ...sessions.map(({bout}) => bout)]);
  return [...numbers]
    .sort((a, b) => a - b)
    .map((bout) => {
      const session = sessions.find((each) => each.bout === bout);
      return {
        bout,
        session,
        state: stateOf(session, place),
        extra: Boolean(session) && isExtra(care, item, session),
      };
    });
}

/**
 * `{item, bouts}` for each of a date's items in the plan's order, held ones included,
 * and then for those with extra sessions only.
 */
export function dayAgenda(care, {items, sessions}, date, today) {
  const recorded = groupBy(
    sessions.filter((session) => session.date === date),
    'planItemId',
  );
  const isAllExtra = ({bouts}) => bouts.every(({extra}) => extra);
  return items
    .map((item) => ({
      item,
      bouts: boutsOf(recorded[item.id] ?? [], {care, item, date, today}),
    }))
    .filter(({bouts}) => bouts.length > 0)
    .sort((a, b) => isAllExtra(a) - isAllExtra(b));
}
