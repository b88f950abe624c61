import {memo, useCallback} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {lookOf, measureChart} from '#domain/measures/chart.js';
import {amountWords} from '#domain/measures/values.js';
import {layout, sizes} from '../../../assets/styles';
import {ChartCanvas} from '../../../components';
import {PAINTS} from '../../../components/Chart/ChartCanvas';
import {measureName} from '../../../utils/followUpWords';
import {formatDate, formatShortDate} from '../../../utils/format';
import OutcomeLine from './OutcomeLine';

function SideMark({side}) {
  const {point, mark} = lookOf(side);
  const half = sizes.dot / 2;
  return (
    <Svg aria-hidden width={sizes.dot} height={sizes.dot}>
      <Path d={mark([half, half], half)} {...PAINTS[point]} />
    </Svg>
  );
}

const spoken = (outcome) =>
  `${measureName(outcome)}. ${outcome.points
    .map(
      ({date, value}) =>
        `${formatDate(date)}: ${amountWords({...outcome, value})}`,
    )
    .join(', ')}`;

/** The sides of one measure on one chart, with a dashed line at each target. */
function MeasureChart({outcomes}) {
  const layOut = useCallback(
    (size) => {
      const years = new Set(
        outcomes.flatMap(({points}) =>
          points.map(({date}) => date.slice(0, 4)),
        ),
      );
      return measureChart({
        ...size,
        outcomes,
        formatDate: years.size > 1 ? formatDate : formatShortDate,
      });
    },
    [outcomes],
  );
  const isWorthDrawing = outcomes.some(
    ({points, target}) => points.length > 1 || target !== null,
  );
  return (
    <View style={layout.tight}>
      {outcomes.map((outcome) => (
        <OutcomeLine
          key={outcome.key}
          outcome={outcome}
          mark={outcomes.length > 1 && <SideMark side={outcome.side} />}
        />
      ))}
      {isWorthDrawing && (
        <ChartCanvas layOut={layOut} label={outcomes.map(spoken).join('. ')} />
      )}
    </View>
  );
}

export default memo(MeasureChart);
