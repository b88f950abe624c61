import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {dayAt, progressChart} from '#domain/progress/chart.js';
import {keyedRoles, keyMark} from '#domain/progress/key.js';
import {layout, sizes, space} from '../../../assets/styles';
import {ChartCanvas, Text} from '../../../components';
import {PAINTS} from '../../../components/Chart/ChartCanvas';
import {useTranslation} from '../../../hook/useTranslation';
import {formatAs, formatShortDate} from '../../../utils/format';
import {fractionOf, minutes} from '../../../utils/sessionWords';

const formatWeekday = (date) => formatAs('ddd', date);

function Key({days}) {
  const {t} = useTranslation('progress');
  return (
    <View aria-hidden style={styles.key}>
      {keyedRoles(days).map((role) => (
        <View key={role} style={styles.keyEntry}>
          <Svg width={sizes.dot} height={sizes.dot}>
            <Path d={keyMark(role, sizes.dot)} {...PAINTS[role]} />
          </Svg>
          <Text variant="tiny" tone="muted" style={layout.shrink}>
            {t(`chart.key.${role}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export default function ProgressChart({progress, onOpenDay}) {
  const {t} = useTranslation('progress');
  const {from, to, days, adherence, pain, electroMinutes} = progress;
  const layOut = useCallback(
    (size) =>
      progressChart({
        ...size,
        days,
        titles: t('chart.titles', {returnObjects: true}),
        formatDate: days.length <= 7 ? formatWeekday : formatShortDate,
      }),
    [days, t],
  );
  const spoken = [
    t('chart.spoken.sessions', {
      from: formatShortDate(from),
      to: formatShortDate(to),
      fraction: fractionOf(adherence),
    }),
    pain && t('chart.spoken.pain', pain),
    electroMinutes &&
      t('chart.spoken.electro', {minutes: minutes(electroMinutes)}),
  ];
  return (
    <View style={layout.tight}>
      <ChartCanvas
        layOut={layOut}
        label={spoken.filter(Boolean).join(' ')}
        hint={t('chart.hint')}
        onPressAt={(chart, x) => onOpenDay(dayAt(days, chart, x).date)}
      />
      <Key days={days} />
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.inset,
    rowGap: space.hair,
  },
  keyEntry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
});
