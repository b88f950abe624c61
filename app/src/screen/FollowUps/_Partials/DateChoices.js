import {StyleSheet, View} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {space} from '../../../assets/styles';
import {Cell} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

const WEEK = 7;

export const NEXT_GAPS = [3, 7, 14, 28];
export const RETRY_GAPS = [1, 2, 3, 7];

/** One tap for a date some days after `from`. Tapping it again clears it. */
export default function DateChoices({
  label,
  from,
  gaps,
  value,
  onChange,
  style,
}) {
  const {t} = useTranslation('followUps');
  return (
    <View role="radiogroup" aria-label={label} style={[styles.choices, style]}>
      {gaps.map((days) => {
        const date = addDays(from, days);
        const title =
          days % WEEK
            ? t('gap.days', {count: days})
            : t('gap.weeks', {count: days / WEEK});
        return (
          <Cell
            key={days}
            role="radio"
            label={title}
            title={title}
            selected={value === date}
            onPress={() => onChange(value === date ? null : date)}
            style={styles.choice}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: space.hair},
  choice: {flexGrow: 1, paddingHorizontal: space.hair},
});
