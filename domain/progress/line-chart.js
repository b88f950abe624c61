import clamp from 'lodash/clamp.js';
import {dayNumber} from '../calendar.js';
import {
  dot,
  joinByRole,
  labelWidth,
  polyline,
  roundStep,
  tickLabels,
} from './shapes.js';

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

/** Lays out `{date, value}` points, oldest first, on a true time axis. */
export function lineChart({points, width, fontSize, formatDate}) {
  const values = points.map(({value}) => value);
  const ticks = ticksAround(Math.min(...values), Math.max(...values));
  const left =
    Math.max(...ticks.map((tick) => labelWidth(`${tick}`, fontSize))) + 6;
  const bottom = fontSize + PLOT_HEIGHT;
  const yOf = (value) =>
    bottom - ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * PLOT_HEIGHT;

  const [first, last] = [points[0].date, points.at(-1).date];
  const span = dayNumber(last) - dayNumber(first);
  const share = (date) =>
    span ? (dayNumber(date) - dayNumber(first)) / span : 0.5;
  const xOf = (date) => left + INSET + share(date) * (width - left - 2 * INSET);
  const placed = points.map(({date, value}) => [xOf(date), yOf(value)]);
  // Many full-size dots would run together.
  const room = (width - left) / points.length;
  const dotRadius = clamp(room / 3, SMALLEST_DOT_RADIUS, DOT_RADIUS);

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
    paths: joinByRole({
      grid: ticks.map((tick) =>
        polyline([
          [left, yOf(tick)],
          [width, yOf(tick)],
        ]),
      ),
      line: [polyline(placed)],
      point: placed.map((point) => dot(point, dotRadius)),
    }),
    labels: [
      ...tickLabels(ticks, {left, yOf, fontSize}),
      ...(span
        ? [dateLabel(first, left, 'start'), dateLabel(last, width, 'end')]
        : [dateLabel(first, xOf(first), 'middle')]),
    ],
  };
}
