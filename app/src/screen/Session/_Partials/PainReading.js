import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';
import {painConcern} from '#domain/sessions/alerts.js';
import {colors, layout, radius, space} from '../../../assets/styles';
import {Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {joined} from '../../../utils/planWords';

const STEPS = range(1, 11);

function Scale({label, score, concern}) {
  const {t} = useTranslation('progress');
  const filled = concern ? styles.concerning : styles.filled;
  const reading = joined([
    concern && t(`pain.concerns.${concern}`),
    score == null ? t('pain.notGiven') : t('pain.score', {score}),
  ]);
  return (
    <View accessible style={layout.tight}>
      <View style={layout.spread}>
        <Text>{label}</Text>
        <Text
          variant={score == null ? 'body' : 'strong'}
          tone={concern ? 'danger' : 'default'}
          style={layout.shrink}
        >
          {reading}
        </Text>
      </View>
      <View style={styles.steps}>
        {STEPS.map((step) => (
          <View key={step} style={[styles.step, step <= score && filled]} />
        ))}
      </View>
    </View>
  );
}

export default function PainReading({session, firstScore}) {
  const {t} = useTranslation('progress');
  const {painBefore, painAfter} = session;
  const correction = firstScore !== null && (
    <Text variant="label" tone="warning">
      {t('pain.corrected', {firstScore})}
    </Text>
  );
  if (painBefore == null && painAfter == null) {
    return correction || <Text tone="muted">{t('pain.noScores')}</Text>;
  }
  return (
    <View style={layout.stack}>
      <Scale label={t('pain.before')} score={painBefore} />
      <Scale
        label={t('pain.after')}
        score={painAfter}
        concern={painConcern(session)}
      />
      <View style={layout.spread}>
        {['common:pain.none', 'common:pain.worst'].map((key) => (
          <Text key={key} variant="caption" tone="muted" style={layout.shrink}>
            {t(key)}
          </Text>
        ))}
      </View>
      {correction}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {flexDirection: 'row', gap: space.hair},
  step: {
    flex: 1,
    height: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.band,
  },
  filled: {backgroundColor: colors.navy},
  concerning: {backgroundColor: colors.red},
});
