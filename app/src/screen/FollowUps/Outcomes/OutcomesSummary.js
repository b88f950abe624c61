import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {Icon, Tappable, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import GoalLine from './GoalLine';
import OutcomeLine from './OutcomeLine';
import useOutcomes from './useOutcomes';

/**
 * First, latest and target for each measure, then the goals. A tap opens their charts.
 * `measures` and `goals` cap its lines, and a `period` leaves out other readings. `children` follow the measures.
 */
export default function OutcomesSummary({
  patientId,
  period,
  measures = Infinity,
  goals = Infinity,
  style,
  children,
}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const all = useOutcomes(patientId, period);
  if (!all.isRead) return null;
  const kept = all.goals.filter(({state}) => state !== 'dropped');
  const [shownMeasures, shownGoals] = [
    all.outcomes.slice(0, measures),
    kept.slice(0, goals),
  ];
  const total = all.outcomes.length + kept.length;
  const hidden = total - shownMeasures.length - shownGoals.length;
  return (
    <Tappable
      accessibilityHint={t('outcome.opens')}
      onPress={() => navigation.navigate('Outcomes', {patientId})}
      style={[layout.row, styles.summary, style]}
    >
      <View style={[layout.fill, layout.tight]}>
        {total === 0 && (
          <Text tone="muted">
            {t(period ? 'outcome.noneInPeriod' : 'outcome.none')}
          </Text>
        )}
        {shownMeasures.map((outcome) => (
          <OutcomeLine key={outcome.key} outcome={outcome} />
        ))}
        {children}
        {shownGoals.map((goal) => (
          <GoalLine key={goal.id} brief goal={goal} />
        ))}
        {hidden > 0 && (
          <Text variant="caption" tone="info">
            {t('outcome.more', {count: hidden})}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: space.hair,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
});
