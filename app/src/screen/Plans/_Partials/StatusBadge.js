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

export default function StatusBadge({status}) {
  const {t} = useTranslation('plans');
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}

/** What the patient is doing, and then the record's status, which flips on publishing. */
export const PlanBadges = ({heading}) => (
  <View style={[layout.wrap, styles.badges]}>
    <StatusBadge status={heading.standing} />
    <StatusBadge status={heading.status} />
  </View>
);

const styles = StyleSheet.create({
  badges: {columnGap: space.xs, rowGap: space.xs},
});
