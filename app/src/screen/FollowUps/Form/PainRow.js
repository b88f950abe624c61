import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {asField, Cell, Text} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';

const SCORES = range(0, 11);

/** One line, like a keyboard's row of digits, and two where that is too tight. A second tap clears it. */
function PainScale({value, onChange}) {
  const {t} = useTranslation('followUps');
  const isCramped = useIsCramped();
  const label = t('fields.painScore');
  return (
    <View style={layout.tight}>
      <View style={[layout.spread, styles.heading]}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="muted">{t('form.painEnds')}</Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.scores}>
        {SCORES.map((score) => (
          <Cell
            key={score}
            role="radio"
            label={String(score)}
            title={score}
            selected={value === score}
            onPress={() => onChange(value === score ? null : score)}
            style={isCramped ? styles.wide : styles.narrow}
          />
        ))}
      </View>
    </View>
  );
}

export default asField(PainScale);

const styles = StyleSheet.create({
  heading: {flexWrap: 'wrap', rowGap: 0},
  scores: {flexDirection: 'row', flexWrap: 'wrap', gap: space.hair},
  narrow: {flex: 1, minWidth: 0},
  wide: {width: '16%'},
});
