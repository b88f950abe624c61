import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {measurementSeries} from '#domain/follow-ups/measurements.js';
import {layout} from '../../../assets/styles';
import {Chips, LineChart, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {amountWords} from './words';

export default function MeasurementChart({followUps}) {
  const {t} = useTranslation('followUps');
  const series = useMemo(() => measurementSeries(followUps), [followUps]);
  const [chosenKey, choose] = useState(null);
  const shown = series.find(({key}) => key === chosenKey) ?? series[0];
  if (!shown) return null;
  const {key, name, unit, points} = shown;
  const ends = points.length > 1 ? [points[0], points.at(-1)] : points;
  return (
    <View style={layout.tight}>
      {series.length > 1 && (
        <Chips
          label={t('measurement.name')}
          options={series.map((each) => ({value: each.key, label: each.name}))}
          value={key}
          onChange={choose}
        />
      )}
      <View style={layout.spread}>
        <Text variant="label" style={layout.shrink}>
          {name}
        </Text>
        <Text variant="strong" style={layout.shrink}>
          {ends.map(({value}) => amountWords({value, unit})).join(' → ')}
        </Text>
      </View>
      {points.length > 1 && (
        <LineChart points={points} label={name} unit={unit} />
      )}
    </View>
  );
}
