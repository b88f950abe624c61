// A measure over time, as paths and labels: a line for each side, and the targets.
import clamp from 'lodash/clamp.js';
import uniq from 'lodash/uniq.js';
import {dayNumber} from '../calendar.js';
import {
  box,
  dot,
  joinByRole,
  labelWidth,
  polyline,
  roundStep,
  tickLabels,
} from '../progress/shapes.js';
import {numberOf} from './values.js';

const PLOT_HEIGHT = 110;
const DOT_RADIUS = 4;
const SMALLEST_DOT_RADIUS = 1.5;
const INSET = 12;

// Steps such as 0.1 add up to 0.30000000000000004.
const tidy = (value) => Number(value.toPrecision(12));

function ticksAround(lowest, highest) {
  const step = roundStep((highest - lowest || Math.abs(highest) || 1) / 3);
  const first = Math.floor(lowest / step);
  const last = Math.max(Math.ceil(highest / step), first + 1);
  return Array.from({length: last - first + 1}, (_, index) =>
    tidy((first + index) * step),
  );
}

const square = ([x, y], radius) =>
  box(x - radius, y - radius, 2 * radius, 2 * radius);

// Shape tells the sides apart as well as colour does.
const LOOKS = {
  left: {line: 'leftLine', point: 'leftPoint', mark: square},
  other: {line: 'line', point: 'point', mark: dot},
};

export const lookOf = (side) => LOOKS[side] ?? LOOKS.other;

/** Lays out `outcomes`, the sides of one measure, on a true time axis. */
export function measureChart({outcomes, width, fontSize, formatDate}) {
  const points = outcomes.flatMap((outcome) => outcome.points);
  const targets = uniq(outcomes.map(({target}) => target)).filter(
    (target) => target !== null,
  );
  const values = [...points.map(({value}) => value), ...targets].map(numberOf);
  const ticks = ticksAround(Math.min(...values), Math.max(...values));
  const left =
    Math.max(...ticks.map((tick) => labelWidth(`${tick}`, fontSize))) + 6;
  const bottom = fontSize + PLOT_HEIGHT;
  const yOf = (value) =>
    bottom -
    ((numberOf(value) - ticks[0]) / (ticks.at(-1) - ticks[0])) * PLOT_HEIGHT;
  const across = (value) =>
    polyline([
      [left, yOf(value)],
      [width, yOf(value)],
    ]);

  const dates = points.map(({date}) => date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  const span = dayNumber(last) - dayNumber(first);
  const share = (date) =>
    span ? (dayNumber(date) - dayNumber(first)) / span : 0.5;
  const xOf = (date) => left + INSET + share(date) * (width - left - 2 * INSET);
  // Many full-size dots would run together.
  const room = (width - left) / uniq(dates).length;
  const radius = clamp(room / 3, SMALLEST_DOT_RADIUS, DOT_RADIUS);

  const marks = {grid: ticks.map(across), target: targets.map(across)};
  for (const outcome of outcomes) {
    const {line, point, mark} = lookOf(outcome.side);
    const placed = outcome.points.map(({date, value}) => [
      xOf(date),
      yOf(value),
    ]);
    (marks[line] ??= []).push(polyline(placed));
    (marks[point] ??= []).push(...placed.map((each) => mark(each, radius)));
  }

  const dateLabel = (date, x, anchor) => ({
    role: 'axis',
    text: formatDate(date),
    x,
    y: bottom + fontSize + 6,
    anchor,
  });
  return {
    width,
    height: bottom + fontSize + 10,
    paths: joinByRole(marks),
    labels: [
      ...tickLabels(ticks, {left, yOf, fontSize}),
      ...(span
        ? [dateLabel(first, left, 'start'), dateLabel(last, width, 'end')]
        : [dateLabel(first, xOf(first), 'middle')]),
    ],
  };
}
