import groupBy from 'lodash/groupBy.js';
import {fold} from '../search.js';
import {newestFirst, stands} from './notes.js';

/**
 * One series for each name and unit, however they were capitalised. The most
 * recently measured comes first, and its points run from oldest to newest.
 */
export function measurementSeries(followUps) {
  const measured = followUps
    .filter((followUp) => followUp.measurement && stands(followUp))
    .sort(newestFirst);
  const groups = groupBy(measured, ({measurement}) =>
    JSON.stringify([fold(measurement.name), fold(measurement.unit)]),
  );
  return Object.entries(groups).map(([key, group]) => ({
    key,
    name: group[0].measurement.name,
    unit: group[0].measurement.unit,
    points: group
      .map(({date, measurement}) => ({date, value: measurement.value}))
      .reverse(),
  }));
}

/** Degrees and per cent sit against their number. */
export const amountWords = ({value, unit}) =>
  /^[°%]$/.test(unit) ? `${value}${unit}` : `${value} ${unit}`;
