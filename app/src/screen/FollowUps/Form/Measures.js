import uniqBy from 'lodash/uniqBy';
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {catalogued, seriesKey} from '#domain/measures/catalogue.js';
import {MOST_MEASUREMENTS} from '#domain/measures/schemas.js';
import {outcomesOf} from '#domain/measures/series.js';
import {amountWords} from '#domain/measures/values.js';
import {layout, sizes} from '../../../assets/styles';
import {Button, FieldError, Text, TextBox} from '../../../components';
import {useStableCallback, useToday} from '../../../hook/data';
import useDrawnCount from '../../../hook/useDrawnCount';
import {useTranslation} from '../../../hook/useTranslation';
import {dotted, measureName} from '../../../utils/followUpWords';
import MeasurePicker from '../_Partials/MeasurePicker';
import {keypadFor, nearDate, signWords} from '../_Partials/words';

const ROWS_IN_VIEW = 4;

/** What a measurement says besides its value. */
function measureOf({name, unit, side, better}) {
  const isOwn = better && !catalogued({name, unit});
  return {name, unit, ...(side && {side}), ...(isOwn && {better})};
}

function Row({
  rowKey,
  name,
  unit,
  side,
  last,
  target,
  value,
  error,
  isLast,
  inputs,
  onType,
  onNext,
}) {
  const {t} = useTranslation('followUps');
  const today = useToday();
  const title = measureName({name, side});
  const before = dotted([
    last &&
      t('measure.last', {
        amount: amountWords({...last, unit}),
        date: nearDate(last.date, today),
      }),
    target != null &&
      t('measure.target', {amount: amountWords({value: target, unit})}),
    signWords({name, unit}, t),
  ]);
  return (
    <View>
      <View style={[layout.wrap, styles.row]}>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {before ? (
            <Text variant="caption" tone="muted">
              {before}
            </Text>
          ) : null}
        </View>
        <TextBox
          {...keypadFor({name, unit})}
          inputRef={(input) => {
            inputs.current[rowKey] = input;
          }}
          aria-label={title}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? before}
          autoCorrect={false}
          returnKeyType={isLast ? 'done' : 'next'}
          submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
          onSubmitEditing={() => onNext(rowKey)}
          unit={unit}
          value={value}
          onChange={(typed) => onType(rowKey, typed)}
          style={styles.value}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const MeasureRow = memo(Row);

/** The patient's own measures, each with its last value, so that a review is one number a row. */
function Measures({control, measured, goals}) {
  const {t} = useTranslation('followUps');
  const {
    field,
    fieldState: {error},
  } = useController({control, name: 'measurements'});
  const typed = field.value;
  const inputs = useRef({});
  const [isPicking, setPicking] = useState(false);
  const [picked, setPicked] = useState(null);
  // Not `autoFocus`: the closing picker hands the focus back to its button.
  useEffect(() => {
    if (picked) inputs.current[seriesKey(picked)]?.focus();
  }, [picked]);
  const known = useMemo(
    () => [
      ...outcomesOf(measured, goals).slice(0, MOST_MEASUREMENTS),
      ...goals
        .filter(({state, measure}) => state === 'open' && measure)
        .map(({measure, target}) => ({...measure, target})),
    ],
    [measured, goals],
  );
  const rows = uniqBy([...known, ...typed], seriesKey);
  const keys = rows.map(seriesKey);
  const drawn = useDrawnCount(rows.length, ROWS_IN_VIEW);
  const indexOf = (key) => typed.findIndex((each) => seriesKey(each) === key);

  const onType = useStableCallback((key, value) => {
    const index = indexOf(key);
    const row = {...measureOf(typed[index] ?? rows[keys.indexOf(key)]), value};
    field.onChange(
      index < 0
        ? [...typed, row]
        : typed.map((each, at) => (at === index ? row : each)),
    );
  });
  const onNext = useStableCallback((key) =>
    inputs.current[keys[keys.indexOf(key) + 1]]?.focus(),
  );

  function add(measure) {
    const key = seriesKey(measure);
    if (!keys.includes(key))
      field.onChange([...typed, {...measureOf(measure), value: ''}]);
    setPicked(measure);
  }

  return (
    <View style={layout.tight}>
      {rows.slice(0, drawn).map(({name, unit, side, latest, target}, place) => {
        const key = keys[place];
        const index = indexOf(key);
        return (
          <MeasureRow
            key={key}
            rowKey={key}
            {...{name, unit, side, target, inputs, onType, onNext}}
            last={latest}
            value={typed[index]?.value}
            error={error?.[index]?.value?.message}
            isLast={place === rows.length - 1}
          />
        );
      })}
      <FieldError message={error?.message ?? error?.root?.message} />
      <Button
        compact
        variant="text"
        icon="plus"
        title={t('measure.add')}
        onPress={() => setPicking(true)}
        style={layout.start}
      />
      {isPicking && (
        <MeasurePicker onPick={add} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

export default memo(Measures);

const styles = StyleSheet.create({
  row: {rowGap: 0},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: sizes.ring},
  value: {width: sizes.ring},
});
