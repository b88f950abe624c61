import range from 'lodash/range';
import xor from 'lodash/xor';
import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import useIsCramped from '../../hook/useIsCramped';
import {useTranslation} from '../../hook/useTranslation';
import {shortWeekdayName, weekdayName} from '../../utils/format';
import Chips from '../Chips';
import Tappable from '../Tappable';
import Text from '../Text';
import FieldFrame from './FieldFrame';

// Where seven do not fit on a line, the weekend wraps as one.
const WEEK_PARTS = [range(1, 6), range(6, 8)];
const PAIN_SCORES = range(0, 11);

export function Cell({title, selected, style, ...props}) {
  return (
    <Tappable
      aria-checked={selected}
      {...props}
      style={[layout.centered, styles.cell, style, selected && styles.selected]}
    >
      <Text variant="label" tone={selected ? 'inverse' : 'default'}>
        {title}
      </Text>
    </Tappable>
  );
}

export function Weekdays({value, onChange, ...frame}) {
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} style={styles.cells}>
        {WEEK_PARTS.map((days) => (
          <View
            key={days[0]}
            style={[styles.cells, layout.shrink, {flexGrow: days.length}]}
          >
            {days.map((day) => (
              <Cell
                key={day}
                role="checkbox"
                label={weekdayName(day)}
                title={shortWeekdayName(day)}
                selected={Boolean(value?.includes(day))}
                onPress={() => onChange(xor(value, [day]).sort())}
                style={styles.day}
              />
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

/** One line, like a keyboard's row of digits, and two where that is too tight. A second tap clears it. */
export function PainScale({value, onChange, label, ...frame}) {
  const {t} = useTranslation();
  const isCramped = useIsCramped();
  return (
    <FieldFrame {...frame}>
      <View style={[layout.spread, styles.heading]}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="muted" style={layout.shrink}>
          {`${t('pain.none')}, ${t('pain.worst')}`}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.cells}>
        {PAIN_SCORES.map((score) => (
          <Cell
            key={score}
            role="radio"
            label={String(score)}
            title={score}
            selected={value === score}
            onPress={() => onChange(value === score ? null : score)}
            style={isCramped ? styles.wideScore : styles.score}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function ChipsBox({options, value, onChange, multiple, ...frame}) {
  return (
    <FieldFrame {...frame}>
      <Chips label={frame.label} {...{options, value, onChange, multiple}} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', flexWrap: 'wrap', gap: space.hair},
  cell: {borderRadius: radius.input, backgroundColor: colors.band},
  day: {flexGrow: 1, maxWidth: sizes.thumbnail},
  heading: {flexWrap: 'wrap', rowGap: 0},
  score: {flex: 1, minWidth: 0},
  wideScore: {width: '16%'},
  selected: {backgroundColor: colors.selected},
});
