import {View} from 'react-native';
import {periodNamed} from '#domain/progress/periods.js';
import {layout} from '../../assets/styles';
import {Text} from '../../components';
import {useProgress} from '../../hook/useJournal';
import {useTranslation} from '../../hook/useTranslation';

/** The first and the latest pain score of the week's sessions, as a line among the measures. */
export default function PainTrend({patient, today}) {
  const {t} = useTranslation('progress');
  const period = periodNamed('week', patient.care, today);
  const {pain} = useProgress(patient, period).progress;
  if (!pain) return null;
  return (
    <View style={layout.spread}>
      <Text variant="label" style={layout.shrink}>
        {t('weekPain')}
      </Text>
      <Text variant="caption" tone="muted">
        {pain.first === pain.last ? '' : `${pain.first} → `}
        <Text variant="strong">{t('outOfTen', {score: pain.last})}</Text>
      </Text>
    </View>
  );
}
