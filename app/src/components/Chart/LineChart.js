import {useCallback} from 'react';
import {lineChart} from '#domain/progress/line-chart.js';
import {formatShortDate} from '../../utils/format';
import ChartCanvas from './ChartCanvas';

/** `points` are `{date, value}`, oldest first. */
export default function LineChart({points, unit, label}) {
  const layOut = useCallback(
    (size) => lineChart({...size, points, formatDate: formatShortDate}),
    [points],
  );
  if (points.length === 0) return null;
  const spoken = points.map(({date, value}) =>
    [`${formatShortDate(date)}:`, value, unit].join(' ').trim(),
  );
  return (
    <ChartCanvas layOut={layOut} label={`${label}. ${spoken.join(', ')}`} />
  );
}
