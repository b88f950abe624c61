import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {cellsOf, countIn} from '#domain/sessions/paper.js';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import {BarText, Icon, Tappable, Text} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {sidedName} from '../../utils/careWords';
import {formatAs, formatLongDay} from '../../utils/format';

function Mark({count, bouts}) {
  if (count === null) return null;
  if (count === 0) return <Icon name="close" tone="muted" />;
  if (bouts === 1) return <Icon name="check" tone="inverse" />;
  return (
    <Text variant="strong" tone={count === bouts ? 'inverse' : 'info'}>
      {count}
    </Text>
  );
}

const Cell = memo(({cell, count, onSet}) => {
  const {t} = useTranslation('care', {keyPrefix: 'paper'});
  const {item, date, bouts} = cell;
  const words = {
    name: sidedName(item),
    day: formatLongDay(date),
    done: count,
    bouts,
  };
  return (
    <Tappable
      label={t(count === null ? 'cellEmpty' : 'cell', words)}
      onPress={() => onSet([cell], () => (count ? count - 1 : bouts))}
      style={styles.column}
    >
      <View
        style={[
          styles.box,
          count > 0 && styles.partly,
          count === bouts && styles.ticked,
        ]}
      >
        <Mark count={count} bouts={bouts} />
      </View>
    </Tappable>
  );
});

function DayHeading({date, cells, ticks, onSet}) {
  const {t} = useTranslation('care', {keyPrefix: 'paper'});
  const isFull = cells.every((cell) => countIn(cell, ticks) === cell.bouts);
  return (
    <Tappable
      label={formatAs('ddd D', date)}
      accessibilityHint={t(isFull ? 'clearDay' : 'tickDay')}
      disabled={cells.length === 0}
      onPress={() => onSet(cells, ({bouts}) => (isFull ? 0 : bouts))}
      style={styles.column}
    >
      <Text variant="tiny" tone="muted">
        {formatAs('ddd', date)}
      </Text>
      <Text variant="subheading">{formatAs('D', date)}</Text>
    </Tappable>
  );
}

/** Items down and days across. `onSet(cells, countOf)` gives those cells new counts. */
export default function Grid({rows, dates, ticks, onSet}) {
  const {t} = useTranslation('care', {keyPrefix: 'effect'});
  const all = cellsOf(rows);
  return (
    <View style={[layout.tight, styles.grid]}>
      <View style={styles.week}>
        <BarText>
          {dates.map((date) => (
            <DayHeading
              key={date}
              cells={all.filter((cell) => cell.date === date)}
              {...{date, ticks, onSet}}
            />
          ))}
        </BarText>
      </View>
      {rows.map(({item, cells}) => (
        <View key={item.id}>
          <Text variant="label" style={styles.name}>
            {item.timesPerDay > 1
              ? t('times', {name: sidedName(item), bouts: item.timesPerDay})
              : sidedName(item)}
          </Text>
          <View style={styles.week}>
            <BarText>
              {cells.map((cell, index) =>
                cell ? (
                  <Cell
                    key={cell.date}
                    cell={cell}
                    count={countIn(cell, ticks)}
                    onSet={onSet}
                  />
                ) : (
                  <View key={dates[index]} style={styles.column} />
                ),
              )}
            </BarText>
          </View>
        </View>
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
