import uniqBy from 'lodash/uniqBy';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {measurementSeries} from '#domain/follow-ups/measurements.js';
import {KEPT_ON_THE_PHONE} from '#domain/follow-ups/notes.js';
import {layout} from '../../../assets/styles';
import {Chips, LineChart, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {useMeasurementsQuery} from '../../../services/followUps';
import {amountWords} from './words';

function Chart({followUps, caption}) {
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
      {caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}

function WholeCourse({patientId, followUps}) {
  const {t} = useTranslation('followUps');
  const {currentData: fetched, error} = useMeasurementsQuery(patientId);
  // The phone's own come first, since they show unsent edits.
  const all = useMemo(
    () => uniqBy([...followUps, ...(fetched ?? [])], 'id'),
    [followUps, fetched],
  );
  const caption =
    error && !fetched && t('measurement.cutShort', {count: KEPT_ON_THE_PHONE});
  return <Chart followUps={all} caption={caption} />;
}

export default function MeasurementChart({patientId, followUps}) {
  return followUps.length < KEPT_ON_THE_PHONE ? (
    <Chart followUps={followUps} />
  ) : (
    <WholeCourse patientId={patientId} followUps={followUps} />
  );
}
