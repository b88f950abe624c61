import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {cellsOf, countIn} from '#domain/sessions/paper.js';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import {BarText, Icon, Tappable, Text} from '../../components';
import {useStableCallback} from '../../hook/data';
import useDrawnCount from '../../hook/useDrawnCount';
import {useTranslation} from '../../hook/useTranslation';
import {sidedName} from '../../utils/careWords';
import {formatAs, formatLongDay} from '../../utils/format';

const ROWS_IN_VIEW = 7;
const ROWS_A_FRAME = 4;

function Mark({count, bouts}) {
  if (count === 0) return <Icon name="close" tone="muted" />;
  if (bouts === 1) return <Icon name="check" tone="inverse" />;
  return (
    <Text variant="strong" tone={count === bouts ? 'inverse' : 'info'}>
      {count}
    </Text>
  );
}

// These take plain values, so that a tick or a save redraws only the boxes that it changes.
const Cell = memo(({cellKey, name, date, bouts, count, onPress}) => {
  const {t} = useTranslation('care', {keyPrefix: 'paper'});
  const words = {name, day: formatLongDay(date), done: count, bouts};
  return (
    <Tappable
      label={t(count === null ? 'cellEmpty' : 'cell', words)}
      onPress={() => onPress(cellKey, count ? count - 1 : bouts)}
      style={styles.column}
    >
      <View
        style={[
          styles.box,
          count > 0 && styles.partly,
          count === bouts && styles.ticked,
        ]}
      >
        {count !== null && <Mark count={count} bouts={bouts} />}
      </View>
    </Tappable>
  );
});

const DayHeading = memo(({date, isEmpty, isFull, onPress}) => {
  const {t} = useTranslation('care', {keyPrefix: 'paper'});
  return (
    <Tappable
      label={formatAs('ddd D', date)}
      accessibilityHint={t(isFull ? 'clearDay' : 'tickDay')}
      disabled={isEmpty}
      onPress={() => onPress(date, isFull)}
      style={styles.column}
    >
      <Text variant="tiny" tone="muted">
        {formatAs('ddd', date)}
      </Text>
      <Text variant="subheading">{formatAs('D', date)}</Text>
    </Tappable>
  );
});

const ItemRow = memo(({name, bouts, cells, onPress}) => {
  const {t} = useTranslation('care', {keyPrefix: 'effect'});
  return (
    <View>
      <Text variant="label" style={styles.name}>
        {bouts > 1 ? t('times', {name, bouts}) : name}
      </Text>
      <View style={styles.week}>
        <BarText>
          {cells.map((cell, index) =>
            cell ? (
              <Cell key={index} {...cell} {...{name, bouts, onPress}} />
            ) : (
              <View key={index} style={styles.column} />
            ),
          )}
        </BarText>
      </View>
    </View>
  );
}, isEqual);

/** Items down and days across. `onSet(cells, countOf)` gives those cells new counts. */
export default function Grid({rows, dates, ticks, onSet}) {
  const drawnCount = useDrawnCount(rows.length, ROWS_IN_VIEW, ROWS_A_FRAME);
  const byDate = groupBy(cellsOf(rows), 'date');
  const isDone = (cell) => countIn(cell, ticks) === cell.bouts;
  const setCell = useStableCallback((key, count) =>
    onSet([{key}], () => count),
  );
  const setDay = useStableCallback((date, isFull) =>
    onSet(byDate[date], ({bouts}) => (isFull ? 0 : bouts)),
  );
  const shownOf = (cell) =>
    cell && {cellKey: cell.key, date: cell.date, count: countIn(cell, ticks)};
  return (
    <View style={[layout.tight, styles.grid]}>
      <View style={styles.week}>
        <BarText>
          {dates.map((date) => (
            <DayHeading
              key={date}
              date={date}
              isEmpty={!byDate[date]}
              isFull={Boolean(byDate[date]?.every(isDone))}
              onPress={setDay}
            />
          ))}
        </BarText>
      </View>
      {rows.slice(0, drawnCount).map(({item, cells}) => (
        <ItemRow
          key={item.id}
          name={sidedName(item)}
          bouts={item.timesPerDay ?? 1}
          cells={cells.map(shownOf)}
          onPress={setCell}
        />
      ))}
    </View>
  );
}

const BOX = sizes.target - space.xs;

const styles = StyleSheet.create({
  grid: {paddingHorizontal: space.xs, paddingBottom: space.md},
  week: {flexDirection: 'row'},
  name: {paddingHorizontal: space.inset},
  column: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.rule,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  partly: {borderColor: colors.primary, backgroundColor: colors.blueTint},
  ticked: {backgroundColor: colors.primary},
});
