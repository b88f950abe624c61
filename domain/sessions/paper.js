// A week of ticks from the handout. A tick count is the number of an item's bouts done on a date.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import {addDays, datesFrom} from '../calendar.js';
import {
  isDayFollowed,
  isPausedOn,
  isScheduled,
  planIdOn,
  withSession,
} from '../care/index.js';
import {weekAround} from '../progress/periods.js';

export const cellKey = (item, date) => `${date} ${item.id}`;

/** Whether a patient on paper had a plan to follow on any of the last seven days. */
export const awaitsTicks = ({onPaper, care}, today) =>
  onPaper &&
  datesFrom(addDays(today, -6), today).some(
    (date) => planIdOn(care, date) && !isPausedOn(care, date),
  );

/**
 * The sheet that is due, Monday to Sunday: last week's while days of it, among the last seven,
 * come after all that has been entered.
 */
export function weekToEnter(care, {items}, today) {
  const recent = datesFrom(addDays(today, -7), today);
  const next = recent
    .slice(recent.findLastIndex((date) => isDayFollowed(care, date)) + 1)
    .find((date) => items.some((item) => isScheduled(care, item, date)));
  return weekAround(next ?? today);
}

/** A row for each item that any of `dates` asks for. A cell is null where that date does not. */
export function paperRows(care, {items, sessions}, dates, today) {
  const cellOf = (item, date) => {
    if (date > today || !isScheduled(care, item, date)) return null;
    const recorded = sessions.filter(
      (each) => each.planItemId === item.id && each.date === date,
    );
    const bouts = item.timesPerDay ?? 1;
    const done = recorded.filter(
      (each) => each.done && each.bout <= bouts,
    ).length;
    return {
      key: cellKey(item, date),
      item,
      date,
      bouts,
      recorded,
      saved: recorded.length > 0 ? done : null,
    };
  };
  return items
    .map((item) => ({item, cells: dates.map((date) => cellOf(item, date))}))
    .filter(({cells}) => cells.some(Boolean));
}

export const cellsOf = (rows) =>
  rows.flatMap(({cells}) => cells.filter(Boolean));

/** One tick on a date enters the whole date, so its other items count as not done. */
export function countIn(cell, ticks) {
  const count = ticks[cell.key] ?? cell.saved;
  if (count !== null) return count;
  return Object.keys(ticks).some((key) => key.startsWith(cell.date)) ? 0 : null;
}

/** The sessions that differ from what is saved. Bouts that were done stay the done ones. */
export const paperSessions = (cells, ticks) =>
  cells.flatMap((cell) => {
    const {item, date, bouts, recorded} = cell;
    const count = countIn(cell, ticks);
    if (count === null || count === cell.saved) return [];
    const earlierOf = (bout) => recorded.find((each) => each.bout === bout);
    return sortBy(range(1, bouts + 1), (bout) => !earlierOf(bout)?.done)
      .map((bout, index) => ({
        item,
        date,
        bout,
        done: index < count,
        earlier: earlierOf(bout),
      }))
      .filter(({done, earlier}) => done !== earlier?.done);
  });

/** The digest until the server's own arrives. `lastCompletedOn` can only be guessed from here. */
export const careWithPaper = (care, sessions, lastCompletedOn, today) =>
  sessions.reduce(
    (sofar, {item, earlier, ...session}) =>
      withSession(
        sofar,
        item,
        {...session, wasDone: earlier?.done, lastCompletedOn},
        today,
      ),
    care,
  );
