// Dates as spreadsheets and people spell them.
import {addDays} from '../calendar.js';
import {withPlainDigits} from '../digits.js';

export const DATE_ORDERS = ['day-first', 'month-first'];

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME =
  /[t\s,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?\s*(z|utc|[+-]\d\d:?\d\d)?$/;
const LONGEST = 60;

function partsOf(typed) {
  if (typed.length > LONGEST) return [];
  return (
    withPlainDigits(typed)
      .toLowerCase()
      .replace(TIME, '')
      .replace(WEEKDAY, '')
      .replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
      .match(/\d+|[a-z]+/g) ?? []
  );
}

/** A year of two digits is the last such year that is not after `latestYear`. */
function fullYear(year, latestYear) {
  if (year.length === 4) return Number(year);
  return year.length === 2 ? latestYear - ((latestYear - year) % 100) : NaN;
}

function dateOf([year, month, day], latestYear) {
  const date = new Date(Date.UTC(fullYear(year, latestYear), month - 1, day));
  const isReal =
    date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return isReal ? date.toISOString().slice(0, 10) : null;
}

/** The date that `typed` is in each order, as `[dayFirst, monthFirst]`. Null where it is none. */
function readingsOf(typed, latestYear) {
  const parts = partsOf(typed);
  if (parts.length !== 3) return [null, null];
  const only = (...ordered) => Array(2).fill(dateOf(ordered, latestYear));
  const word = parts.find((part) => /^[a-z]{3}/.test(part));
  if (word) {
    const month = MONTHS.findIndex((name) => name.startsWith(word)) + 1;
    const [a, b] = parts.filter((part) => part !== word);
    return a.length === 4 ? only(a, month, b) : only(b, month, a);
  }
  const [a, b, c] = parts;
  if (a.length === 4) return only(a, b, c);
  return [dateOf([c, b, a], latestYear), dateOf([c, a, b], latestYear)];
}

// A date cell that has lost its format shows as days since then.
const DAY_ZERO = '1899-12-30';
const SERIAL = /^\d{5}(\.\d+)?$/;

function readerFor(cells, latestYear) {
  // Beside 140348, the five digits of 40348 are a day, a month and a year.
  const hasSerials = !cells.some((cell) => /^\d{6}$/.test(cell));
  return (cell) =>
    hasSerials && SERIAL.test(cell)
      ? Array(2).fill(addDays(DAY_ZERO, Math.floor(cell)))
      : readingsOf(cell, latestYear);
}

const readsBothWays = ([dayFirst, monthFirst]) =>
  dayFirst && monthFirst && dayFirst !== monthFirst;

/**
 * How to read a column of dates. Those that read one way only settle it for the rest, if they
 * agree. Otherwise `order` does, and `doubt` is a cell that depends on it.
 */
export function dateColumn(cells, latestYear, order) {
  const readingsIn = readerFor(cells, latestYear);
  const readings = new Map(cells.map((cell) => [cell, readingsIn(cell)]));
  const proven = [0, 1].filter((way) =>
    [...readings.values()].some((both) => both[way] && !both[1 - way]),
  );
  const isSettled = proven.length === 1;
  const way = isSettled ? proven[0] : Math.max(DATE_ORDERS.indexOf(order), 0);
  const doubted =
    !isSettled && cells.find((cell) => readsBothWays(readings.get(cell)));
  return {
    doubt: doubted ? {cell: doubted, readings: readings.get(doubted)} : null,
    read: (cell) => readings.get(cell)[way] ?? readings.get(cell)[1 - way],
  };
}
