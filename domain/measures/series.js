import groupBy from 'lodash/groupBy.js';
import {newestFirst, stands} from '../follow-ups/order.js';
import {betterOf, measureKey, seriesKey} from './catalogue.js';
import {isBetter} from './values.js';

/**
 * One series for each measure and side. The most recently measured comes first, in the
 * order of its note, and its points run from oldest to newest.
 */
export function measurementSeries(followUps) {
  const readings = followUps
    .filter(stands)
    .sort(newestFirst)
    .flatMap(({id, date, measurements}) =>
      measurements.map((measurement) => ({...measurement, date, noteId: id})),
    );
  return Object.entries(groupBy(readings, seriesKey)).map(([key, group]) => ({
    key,
    name: group[0].name,
    unit: group[0].unit,
    side: group[0].side,
    better: group.map(betterOf).find(Boolean),
    points: group
      .map(({date, value, noteId}) => ({date, value, noteId}))
      .reverse(),
  }));
}

/** The open goal that a series aims at, or else the last one that it met. */
function goalOf(key, goals) {
  const aimed = goals.filter(
    ({measure, target}) =>
      measure && target !== null && seriesKey(measure) === key,
  );
  const inState = (wanted) => aimed.filter(({state}) => state === wanted);
  // Of two open goals, the nearer one is what the patient works toward now.
  const [nearest] = inState('open').sort((a, b) =>
    (a.date ?? '9') < (b.date ?? '9') ? -1 : 1,
  );
  return nearest ?? inState('met')[0];
}

function trendOf({first, latest, better}) {
  if (!better || first === latest) return null;
  if (isBetter(latest.value, first.value, better)) return 'better';
  return isBetter(first.value, latest.value, better) ? 'worse' : null;
}

/**
 * Each series with its `first`, `latest` and `target`. `goals` are newest first.
 * A `period` leaves out what was measured outside it.
 */
export function outcomesOf(followUps, goals, period) {
  const within = period
    ? followUps.filter(({date}) => date >= period.from && date <= period.to)
    : followUps;
  return measurementSeries(within).map((series) => {
    const {key, points} = series;
    const [first, latest] = [points[0], points.at(-1)];
    const target = goalOf(key, goals)?.target ?? null;
    // With no known direction, the target says which way is better.
    const better =
      series.better ??
      (target === null || target === first.value
        ? undefined
        : isBetter(target, first.value, 'higher')
          ? 'higher'
          : 'lower');
    return {
      ...series,
      first,
      latest,
      target,
      trend: trendOf({first, latest, better}),
      isOnTarget: target !== null && !isBetter(target, latest.value, better),
    };
  });
}

/** The outcomes that share a chart: the sides of one measure. */
export const byMeasure = (outcomes) =>
  Object.values(groupBy(outcomes, measureKey));

/** The series whose last two readings were each worse than the one before. */
export const worsening = (followUps) =>
  measurementSeries(followUps).filter(({points, better}) => {
    const [a, b, c] = points.slice(-3).map(({value}) => value);
    return (
      better &&
      c !== undefined &&
      isBetter(a, b, better) &&
      isBetter(b, c, better)
    );
  });

const EARLIER_KEPT = 100;

/** Of the measured notes that are too old for the phone: the latest, and each series' two ends. */
export function earlierToKeep(followUps) {
  const ends = new Set(
    measurementSeries(followUps).flatMap(({points}) => [
      points[0].noteId,
      points.at(-1).noteId,
    ]),
  );
  return [...followUps]
    .sort(newestFirst)
    .filter(({id}, index) => index < EARLIER_KEPT || ends.has(id));
}
