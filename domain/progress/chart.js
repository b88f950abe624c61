// The progress chart as paths and labels. The app and the printed summary only
// choose a colour for each role.
import keyBy from 'lodash/keyBy.js';
import {HIGH_PAIN} from '../sessions/alerts.js';
import {
  box,
  diamond,
  dot,
  joinByRole,
  labelWidth,
  polyline,
  tickLabels,
} from './shapes.js';

const PLOT_HEIGHTS = {sessions: 56, pain: 80, electro: 48};
const WIDEST_BAR = 22;
const LABEL_STEPS = [1, 2, 7, 14, 28, 56, 91, 182, 364];

export const hasHighPain = (day) => day.pain >= HIGH_PAIN;

function stackPanels(days, fontSize) {
  const highest = (read) => Math.max(...days.map(read));
  const tops = {
    sessions: Math.max(
      1,
      highest((day) => day.scheduled + day.extra),
    ),
    pain: 10,
    electro: Math.ceil(highest((day) => day.electroMinutes) / 10) * 10,
  };
  const hasElectro = days.some(
    (day) => day.electroMinutes || day.electroScheduled || day.overCurrent,
  );
  const hasPain = days.some((day) => day.pain !== null);
  const names = ['sessions', hasPain && 'pain', hasElectro && 'electro'].filter(
    Boolean,
  );

  let cursor = 0;
  return names.map((name) => {
    const titleY = cursor + fontSize + 2;
    const top = titleY + fontSize + 4;
    const bottom = top + PLOT_HEIGHTS[name];
    const most = tops[name] || 10;
    cursor = bottom + fontSize + 4;
    return {
      name,
      titleY,
      top,
      bottom,
      ticks: name === 'pain' ? [0, 5, 10] : [0, most],
      yOf: (value) => bottom - (value / most) * PLOT_HEIGHTS[name],
    };
  });
}

/** Runs of neighbouring days that pass `test`. */
function runsOf(days, test) {
  const runs = [];
  days.forEach((day, index) => {
    if (!test(day)) return;
    if (index === 0 || !test(days[index - 1])) runs.push([]);
    runs.at(-1).push(day);
  });
  return runs;
}

function painMarks(days, panel, dayWidth) {
  const at = (day) => [day.x, panel.yOf(day.pain)];
  const radius = Math.max(1.8, Math.min(4, dayWidth / 3));
  const runs = runsOf(days, (day) => day.pain !== null);
  return {
    line: runs.map((run) => polyline(run.map(at))),
    point: runs
      .flat()
      .filter((day) => !hasHighPain(day))
      .map((day) => dot(at(day), radius)),
    flag: days.filter(hasHighPain).map((day) => diamond(at(day), radius + 2.5)),
  };
}

function dateLabels(days, {y, width, dayWidth, fontSize, formatDate}) {
  const room = labelWidth(formatDate(days[0].date), fontSize) + fontSize;
  const step = LABEL_STEPS.find((each) => each * dayWidth >= room);
  // Counted back from the last day, which is the one that the reader looks for.
  return days
    .filter((_, index) => (days.length - 1 - index) % step === 0)
    .map((day) => {
      const text = formatDate(day.date);
      const half = labelWidth(text, fontSize) / 2;
      const x = Math.max(half, Math.min(width - half, day.x));
      return {role: 'axis', text, x, y, anchor: 'middle'};
    })
    .filter((label, index, all) => !(all[index + 1]?.x - label.x < room - 8));
}

/** `days` come from `progressOf`, and `titles` name the three panels. */
export function progressChart({days, width, fontSize, titles, formatDate}) {
  const panels = stackPanels(days, fontSize);
  const {sessions, pain, electro} = keyBy(panels, 'name');
  const axisLabels = panels.flatMap(({ticks}) => ticks.map(String));
  const left = Math.max(...axisLabels.map((s) => labelWidth(s, fontSize))) + 6;
  const dayWidth = (width - left) / days.length;
  const barWidth = Math.min(WIDEST_BAR, dayWidth * 0.72);
  const placed = days.map((day, index) => ({
    ...day,
    x: left + (index + 0.5) * dayWidth,
  }));

  const bars = ({yOf}, low, high) =>
    placed
      .filter((day) => high(day) > low(day))
      .map((day) =>
        box(
          day.x - barWidth / 2,
          yOf(high(day)),
          barWidth,
          yOf(low(day)) - yOf(high(day)),
        ),
      );
  const floor = () => 0;
  const completed = (day) => day.completed;
  const scheduled = (day) => day.scheduled;
  const minutesIf = (overCurrent) => (day) =>
    day.overCurrent === overCurrent ? day.electroMinutes : 0;
  const startOf = (day) => day.x - dayWidth / 2;
  const {line, point, flag} = painMarks(placed, pain, dayWidth);
  const bottom = panels.at(-1).bottom;

  return {
    width,
    height: bottom + fontSize + 10,
    left,
    dayWidth,
    paths: joinByRole({
      pause: runsOf(placed, (day) => day.paused).flatMap((run) =>
        panels.map((panel) =>
          box(
            startOf(run[0]),
            panel.top,
            run.length * dayWidth,
            panel.bottom - panel.top,
          ),
        ),
      ),
      grid: panels.flatMap(({ticks, yOf}) =>
        ticks.map((tick) =>
          polyline([
            [left, yOf(tick)],
            [width, yOf(tick)],
          ]),
        ),
      ),
      open: bars(sessions, completed, scheduled),
      done: bars(sessions, floor, completed),
      extra: bars(sessions, scheduled, (day) => day.scheduled + day.extra),
      minutes: electro ? bars(electro, floor, minutesIf(false)) : [],
      planChange: placed
        .filter((day) => day.planStarts)
        .flatMap((day) =>
          panels.map((panel) =>
            polyline([
              [startOf(day), panel.top - 4],
              [startOf(day), panel.bottom],
            ]),
          ),
        ),
      line,
      point,
      flag: [
        ...flag,
        ...(electro ? bars(electro, floor, minutesIf(true)) : []),
        ...placed
          .filter((day) => day.overCurrent)
          .map((day) =>
            diamond([day.x, electro.yOf(day.electroMinutes) - 8], 5),
          ),
      ],
    }),
    labels: [
      ...panels.flatMap(({name, titleY, ticks, yOf}) => [
        {role: 'title', text: titles[name], x: 0, y: titleY, anchor: 'start'},
        ...tickLabels(ticks, {left, yOf, fontSize}),
      ]),
      ...dateLabels(placed, {
        y: bottom + fontSize + 6,
        width,
        dayWidth,
        fontSize,
        formatDate,
      }),
    ],
  };
}

/** The day under a touch at `x`, or the nearest one. */
export function dayAt(days, {left, dayWidth}, x) {
  const index = Math.floor((x - left) / dayWidth);
  return days[Math.max(0, Math.min(days.length - 1, index))];
}
