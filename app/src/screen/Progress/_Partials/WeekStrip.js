import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {colors, radius, sizes, space} from '../../../assets/styles';
import {Button, Icon, IconButton, Tappable, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatAs, formatLongDay} from '../../../utils/format';
import {dayInWords} from './dayWords';

// Seven days share one line, and each is also spoken in full.
const LARGEST_SCALE = 1.4;

function markOf({date, scheduled, completed, extra, paused, flagged}, today) {
  if (flagged) return {name: 'alert-circle', tone: 'danger'};
  if (paused) return {name: 'pause', tone: 'warning'};
  if (completed + extra > 0 && completed === scheduled) {
    return {name: 'check-circle', tone: 'info'};
  }
  if (completed > 0) return {name: 'circle-half-full', tone: 'info'};
  if (scheduled === 0) return {name: 'blank', tone: 'muted'};
  return {name: date < today ? 'close' : 'circle-medium', tone: 'muted'};
}

const DayCell = memo(({day, today, selected, onChoose}) => {
  const mark = markOf(day, today);
  const isToday = day.date === today;
  const ink = (tone) => (selected ? 'inverse' : tone);
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={`${formatLongDay(day.date)}. ${dayInWords(day)}`}
      onPress={() => onChoose(day.date)}
      style={[styles.day, isToday && styles.today, selected && styles.selected]}
    >
      <Text
        variant="tiny"
        tone={ink('muted')}
        maxFontSizeMultiplier={LARGEST_SCALE}
      >
        {formatAs('ddd', day.date)}
      </Text>
      <Text
        variant="subheading"
        tone={ink('default')}
        maxFontSizeMultiplier={LARGEST_SCALE}
      >
        {formatAs('D', day.date)}
      </Text>
      <Icon name={mark.name} tone={ink(mark.tone)} size={sizes.iconSmall} />
    </Tappable>
  );
}, isEqual);

/** Monday to Sunday, each with a mark for how it went. */
function WeekStrip({days, date, today, onChange}) {
  const {t} = useTranslation('progress');
  return (
    <View style={styles.strip}>
      <View style={styles.bar}>
        <Text variant="strong" style={styles.month}>
          {formatAs('MMM YYYY', date)}
        </Text>
        <Button
          compact
          variant="text"
          title={t('today')}
          disabled={date === today}
          onPress={() => onChange(today)}
        />
        <IconButton
          icon="chevron-left"
          label={t('week.earlier')}
          onPress={() => onChange(addDays(date, -7))}
        />
        <IconButton
          icon="chevron-right"
          label={t('week.later')}
          onPress={() => onChange(addDays(date, 7))}
        />
      </View>
      <View role="radiogroup" aria-label={t('week.label')} style={styles.days}>
        {days.map((day) => (
          <DayCell
            key={day.date}
            day={day}
            today={today}
            selected={day.date === date}
            onChoose={onChange}
          />
        ))}
      </View>
    </View>
  );
}

// A new session changes few of the days.
export default memo(WeekStrip, isEqual);

const styles = StyleSheet.create({
  strip: {paddingHorizontal: space.xs, paddingTop: space.xs},
  bar: {flexDirection: 'row', alignItems: 'center'},
  month: {flex: 1, paddingLeft: space.inset},
  days: {flexDirection: 'row', justifyContent: 'space-evenly'},
  day: {
    alignItems: 'center',
    gap: space.hair,
    paddingVertical: space.xs + space.hair,
    borderRadius: radius.card,
  },
  today: {backgroundColor: colors.blueTint},
  selected: {backgroundColor: colors.selected},
});
