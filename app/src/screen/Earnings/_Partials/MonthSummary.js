import {StyleSheet, View} from 'react-native';
import {addMonths, monthsUpTo} from '#domain/earnings/months.js';
import {formatMoney} from '#domain/money.js';
import {colors, layout, radius, sizes, space} from '../../../assets/styles';
import {IconButton, Tappable, Text} from '../../../components';
import {useAccount} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {useEarningTotalsQuery} from '../../../services/earnings';
import {formatAs, formatMonth} from '../../../utils/format';

const MONTHS_SHOWN = 6;
const TOTAL_SCALE = 1.3;
const UNKNOWN = '—';

/** The last month of the run of six, counted back from this month, that holds `month`. */
function endOfRun(month, end) {
  const earlier = addMonths(end, -MONTHS_SHOWN);
  return month <= earlier ? endOfRun(month, earlier) : end;
}

function MonthBars({month, until, money, onChoose}) {
  const {t} = useTranslation('earnings');
  const {currentData} = useEarningTotalsQuery({until, count: MONTHS_SHOWN});
  const totals = currentData?.items.map(({total}) => total) ?? [];
  const highest = Math.max(1, ...totals);
  return (
    <View role="radiogroup" aria-label={t('months')} style={styles.bars}>
      {monthsUpTo(until, MONTHS_SHOWN).map((each, index) => (
        <Tappable
          key={each}
          role="radio"
          aria-checked={each === month}
          label={t('monthLabel', {
            month: formatMonth(each),
            amount: money(totals[index]),
          })}
          onPress={() => onChoose(each)}
          style={styles.column}
        >
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                each === month && styles.chosen,
                {height: `${(100 * (totals[index] ?? 0)) / highest}%`},
              ]}
            />
          </View>
          <Text
            variant="tiny"
            tone="inverse"
            maxFontSizeMultiplier={TOTAL_SCALE}
          >
            {formatAs('MMM', each)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

export default function MonthSummary({month, thisMonth, totals, onChoose}) {
  const {t} = useTranslation('earnings');
  const {currency} = useAccount();
  const money = (amount) =>
    amount == null ? UNKNOWN : formatMoney(amount, currency);

  return (
    <View style={[layout.onBlue, styles.summary]}>
      <View style={layout.spread}>
        <IconButton
          icon="chevron-left"
          tone="inverse"
          label={t('earlier')}
          onPress={() => onChoose(addMonths(month, -1))}
        />
        <Text
          center
          heading={2}
          variant="strong"
          tone="inverse"
          style={layout.shrink}
        >
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          tone="inverse"
          label={t('later')}
          disabled={month >= thisMonth}
          onPress={() => onChoose(addMonths(month, 1))}
        />
      </View>
      <Text
        center
        variant="display"
        tone="inverse"
        maxFontSizeMultiplier={TOTAL_SCALE}
      >
        {money(totals?.total)}
      </Text>
      <View style={[layout.wrap, styles.shares]}>
        {['consultation', 'plan'].map((source) => (
          <View key={source}>
            <Text center variant="strong" tone="inverse">
              {money(totals?.bySource[source].total)}
            </Text>
            <Text center variant="caption" tone="inverse">
              {t(`shares.${source}`)}
            </Text>
          </View>
        ))}
      </View>
      <MonthBars
        month={month}
        until={endOfRun(month, thisMonth)}
        money={money}
        onChoose={onChoose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.inset,
  },
  shares: {justifyContent: 'space-evenly'},
  bars: {flexDirection: 'row', marginTop: space.sm},
  column: {flex: 1, alignItems: 'center', gap: space.xs},
  track: {height: sizes.dateBlock, justifyContent: 'flex-end'},
  bar: {
    width: space.lg,
    minHeight: sizes.stroke,
    borderRadius: radius.input,
    backgroundColor: colors.lightBlue,
  },
  chosen: {backgroundColor: colors.white},
});
