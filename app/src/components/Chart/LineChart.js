import {useCallback} from 'react';
import {lineChart} from '#domain/progress/line-chart.js';
import {formatShortDate} from '../../utils/format';
import ChartCanvas from './ChartCanvas';

/** `points` are `{date, value}`, oldest first. `range` fixes the axis, as `[0, 10]`. */
export default function LineChart({points, unit, label, range}) {
  const layOut = useCallback(
    (size) => lineChart({...size, points, range, formatDate: formatShortDate}),
    [points, range],
  );
  if (points.length === 0) return null;
  const spoken = points.map(({date, value}) =>
    [`${formatShortDate(date)}:`, value, unit].join(' ').trim(),
  );
  return (
    <ChartCanvas layOut={layOut} label={`${label}. ${spoken.join(', ')}`} />
  );
}
