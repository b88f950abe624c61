import {StyleSheet, View} from 'react-native';
import {progressToward, totalsOf} from '#domain/learning/record.js';
import {layout, sizes, space} from '../../../assets/styles';
import {Button, ProgressRing, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

export default function YearSummary({year, items, target, onSetTarget}) {
  const {t} = useTranslation('learning');
  const {hours, attendedHours, ownHours} = totalsOf(items);
  const progress = target && progressToward(target, hours);
  return (
    <View style={[layout.onBlue, layout.wrap, styles.panel]}>
      {progress && (
        <ProgressRing
          percent={progress.percent}
          title={String(hours)}
          caption={t('target.of', {count: target})}
          label={t('target.progress', {hours, count: target})}
        />
      )}
      <View style={[layout.tight, styles.words]}>
        <Text heading={2} variant="heading" tone="inverse">
          {t('total', {count: hours, year})}
        </Text>
        {progress && (
          <Text variant="strong" tone="inverse">
            {t('target.left', {count: progress.hoursLeft})}
          </Text>
        )}
        {hours > 0 && (
          <Text variant="caption" tone="inverse">
            {t('split', {attendedHours, ownHours})}
          </Text>
        )}
        <Button
          compact
          variant="outline"
          tone="inverse"
          title={t(target ? 'target.change' : 'target.set')}
          onPress={onSetTarget}
          style={[layout.start, styles.button]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.md, paddingHorizontal: space.md, paddingBottom: space.md},
  button: {marginTop: space.xs},
  // With little room the words go under the ring.
  words: {flexGrow: 1, flexShrink: 1, flexBasis: sizes.ring + sizes.row},
});
