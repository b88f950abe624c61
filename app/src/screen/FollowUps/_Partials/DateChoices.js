import {weakMapMemoize} from '@reduxjs/toolkit';
import {StyleSheet, View} from 'react-native';
import {quickChoices} from '#domain/follow-ups/quick-dates.js';
import {colors, layout, radius, space} from '../../../assets/styles';
import {Tappable, Text} from '../../../components';
import memoExceptOnPress from '../../../components/memoExceptOnPress';
import {useTranslation} from '../../../hook/useTranslation';
import {formatShortDate} from '../../../utils/format';

const WEEK = 7;

function Choice({title, label = title, date, selected, onPress}) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={label}
      accessibilityHint={formatShortDate(date)}
      onPress={onPress}
      style={[layout.centered, styles.choice, selected && styles.selected]}
    >
      <Text variant="label" tone={selected ? 'inverse' : 'default'}>
        {title}
      </Text>
      <Text variant="tiny" tone={selected ? 'inverse' : 'muted'}>
        {formatShortDate(date)}
      </Text>
    </Tappable>
  );
}

export const DateChoice = memoExceptOnPress(Choice);

const wordsOf = weakMapMemoize((choice, t) => {
  if (choice === 'phase') {
    return {title: t('gap.phaseShort'), label: t('gap.phase')};
  }
  const [unit, count] =
    choice % WEEK ? ['days', choice] : ['weeks', choice / WEEK];
  return {
    title: t(`gap.${unit}Short`, {count}),
    label: t(`gap.${unit}`, {count}),
  };
});

/** One tap for each of `choices`, counted from `from`. `children` come first. */
export default function DateChoices({
  label,
  from,
  choices,
  quickDates,
  isChosen,
  onChoose,
  children,
}) {
  const {t} = useTranslation('followUps');
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {children}
      {quickChoices(choices, {from, ...quickDates}, isChosen).map(
        ({choice, date}) => (
          <DateChoice
            key={choice}
            {...wordsOf(choice, t)}
            date={date}
            selected={isChosen(choice, date)}
            onPress={() => onChoose(choice, date)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: space.hair},
  choice: {
    flexGrow: 1,
    paddingHorizontal: space.hair,
    borderRadius: radius.input,
    backgroundColor: colors.band,
  },
  selected: {backgroundColor: colors.selected},
});
