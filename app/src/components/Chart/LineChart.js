import {useCallback} from 'react';
import {lineChart} from '#domain/progress/line-chart.js';
import {formatDate, formatShortDate} from '../../utils/format';
import ChartCanvas from './ChartCanvas';

const yearOf = ({date}) => date.slice(0, 4);

const dateWordsFor = (points) =>
  yearOf(points[0]) === yearOf(points.at(-1)) ? formatShortDate : formatDate;

/** `points` are `{date, value}`, oldest first. */
export default function LineChart({points, unit, label}) {
  const layOut = useCallback(
    (size) => lineChart({...size, points, formatDate: dateWordsFor(points)}),
    [points],
  );
  if (points.length === 0) return null;
  const spoken = points.map(({date, value}) =>
    [`${dateWordsFor(points)(date)}:`, value, unit].join(' ').trim(),
  );
  return (
    <ChartCanvas layOut={layOut} label={`${label}. ${spoken.join(', ')}`} />
  );
}
