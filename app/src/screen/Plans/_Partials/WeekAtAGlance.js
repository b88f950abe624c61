import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, space} from '../../../assets/styles';
import {BarText, Icon, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {shortWeekdayName, weekdayName} from '../../../utils/format';

const TYPE_ICONS = {exercise: 'run', electro: 'flash-outline'};
const TYPES = Object.keys(TYPE_ICONS);

function Day({load}) {
  const {t} = useTranslation('plans');
  const due = TYPES.filter((type) => load[type] > 0);
  const words = due.map((type) => t(`glance.${type}`, {count: load[type]}));
  return (
    <View
      accessible
      role="img"
      aria-label={t('glance.day', {
        day: weekdayName(load.day),
        load: words.join(', ') || t('glance.rest'),
      })}
      style={[styles.day, due.length > 0 && styles.busy]}
    >
      <Text variant="tiny">{shortWeekdayName(load.day)}</Text>
      {due.map((type) => (
        <View key={type} style={styles.count}>
          <Icon name={TYPE_ICONS[type]} tone="info" size={space.inset} />
          <Text variant="label" tone="info">
            {load[type]}
          </Text>
        </View>
      ))}
      {due.length === 0 && (
        <Text variant="tiny" tone="muted" style={styles.rest}>
          {t('glance.rest')}
        </Text>
      )}
    </View>
  );
}

/** `week` comes from `weekAtAGlance`. */
function WeekAtAGlance({week}) {
  const {t} = useTranslation('plans');
  return (
    <View style={layout.tight}>
      <Text variant="label">{t('glance.title')}</Text>
      <View style={styles.week}>
        <BarText>
          {week.map((load) => (
            <Day key={load.day} load={load} />
          ))}
        </BarText>
      </View>
    </View>
  );
}

export default memo(WeekAtAGlance, isEqual);

const styles = StyleSheet.create({
  week: {flexDirection: 'row', gap: space.hair},
  day: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: space.hair,
    paddingVertical: space.xs,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  busy: {backgroundColor: colors.blueTint},
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rest: {paddingVertical: space.hair},
});
