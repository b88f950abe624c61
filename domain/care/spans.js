// A span is [first, last] in day numbers, both included. An open one ends in null.
import {dateOfDayNumber} from '../calendar.js';

const lastOf = (span) => span[1] ?? Infinity;

export const spanOn = (spans, day) =>
  spans.find((span) => span[0] <= day && day <= lastOf(span));

export const covers = (spans, day) =>
  spans.length > 0 && spanOn(spans, day) !== undefined;

export const isOpen = (spans) => spans.at(-1)?.[1] === null;

/** Adds a span, joined with those that it overlaps, and keeps the order. */
export function withSpan(spans, added) {
  const overlaps = (span) =>
    span[0] <= lastOf(added) && added[0] <= lastOf(span);
  const joined = [added, ...spans.filter(overlaps)];
  const last = Math.max(...joined.map(lastOf));
  return [
    ...spans.filter((span) => !overlaps(span)),
    [
      Math.min(...joined.map(([first]) => first)),
      last === Infinity ? null : last,
    ],
  ].sort((a, b) => a[0] - b[0]);
}

/** What is left of the spans before `day`. */
export const before = (spans, day) =>
  spans
    .filter(([first]) => first < day)
    .map((span) => [span[0], Math.min(lastOf(span), day - 1)]);

export const asDates = ([first, last]) => ({
  from: dateOfDayNumber(first),
  until: last === null ? null : dateOfDayNumber(last),
});

/** An open span that starts after `day` starts on it instead. */
export const openFrom = (spans, day) =>
  isOpen(spans) && spans.at(-1)[0] > day ? withSpan(spans, [day, null]) : spans;
