import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {Badge} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

const TONES = {
  running: 'success',
  next: 'info',
  waiting: 'warning',
  refused: 'warning',
};

export default function StatusBadge({status, tone = TONES[status]}) {
  const {t} = useTranslation('plans');
  return <Badge label={t(`status.${status}`)} tone={tone} />;
}

/** The record's status flips on publishing, so what the patient is doing goes before it, unless that says the same. */
export function PlanBadges({heading: {standing, status}}) {
  const isPlain = standing === 'running' && status === 'active';
  return (
    <View style={[layout.wrap, styles.badges]}>
      {!isPlain && <StatusBadge status={standing} />}
      <StatusBadge status={status} tone={isPlain ? TONES.running : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {columnGap: space.xs, rowGap: space.xs},
});
