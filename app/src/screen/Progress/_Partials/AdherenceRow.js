import {StyleSheet, View} from 'react-native';
import {adherenceBand} from '#domain/care/index.js';
import {colors, layout, radius, space} from '../../../assets/styles';
import {Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {joined} from '../../../utils/planWords';
import {fractionOf} from '../../../utils/sessionWords';

/** A week's or an item's share of sessions done, over a bar. */
export default function AdherenceRow({title, adherence}) {
  const {t} = useTranslation('progress');
  const {percent} = adherence;
  const isLow = adherenceBand(percent) === 'low';
  const detail =
    percent === null
      ? t('day.rest')
      : joined([isLow && t('low'), fractionOf(adherence)]);
  return (
    <View accessible style={layout.tight}>
      <View style={[layout.spread, styles.words]}>
        <Text style={layout.shrink}>{title}</Text>
        <View style={[layout.row, layout.shrink]}>
          <Text
            variant="caption"
            tone={isLow ? 'warning' : 'muted'}
            style={layout.shrink}
          >
            {detail}
          </Text>
          {percent !== null && (
            <Text variant="strong">{t('percent', {percent})}</Text>
          )}
        </View>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, isLow && styles.low, {width: `${percent ?? 0}%`}]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {flexWrap: 'wrap', rowGap: 0},
  track: {
    borderRadius: radius.pill,
    backgroundColor: colors.band,
    overflow: 'hidden',
  },
  bar: {height: space.xs, backgroundColor: colors.primary},
  low: {backgroundColor: colors.amber},
});
