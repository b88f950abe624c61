import {StyleSheet, View} from 'react-native';
import {amountWords} from '#domain/measures/values.js';
import {layout, sizes, space} from '../../../assets/styles';
import {Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {measureName} from '../../../utils/followUpWords';

const TONES = {better: 'success', worse: 'warning'};

/** "Knee flexion   75° → 110°   target 120°". `mark` comes before the name. */
export default function OutcomeLine({outcome, mark}) {
  const {t} = useTranslation('followUps');
  const {first, latest, target, unit, trend, isOnTarget} = outcome;
  const amount = (value) => amountWords({value, unit});
  const remark = [
    trend === 'worse' && t('outcome.worse'),
    target !== null &&
      t(isOnTarget ? 'outcome.reached' : 'measure.target', {
        amount: amount(target),
      }),
  ].filter(Boolean);
  const name = (
    <Text variant="label" style={mark ? layout.shrink : styles.name}>
      {measureName(outcome)}
    </Text>
  );
  return (
    <View style={[layout.spread, styles.line]}>
      {mark ? (
        <View style={[layout.row, layout.tight, styles.name]}>
          {mark}
          {name}
        </View>
      ) : (
        name
      )}
      <Text variant="caption" tone="muted" style={layout.shrink}>
        {first === latest ? '' : `${amount(first.value)} → `}
        <Text variant="strong" tone={TONES[trend] ?? 'default'}>
          {amount(latest.value)}
        </Text>
        {remark.length > 0 ? `  ${remark.join(', ')}` : ''}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexWrap: 'wrap', rowGap: 0, columnGap: space.sm},
  name: {flexShrink: 1, minWidth: sizes.thumbnail},
});
