import {useNavigation} from '@react-navigation/native';
import min from 'lodash/min';
import {useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {earliestFirst} from '#domain/follow-ups/due.js';
import {colors, layout, space} from '../../assets/styles';
import {Button, Dot, Icon, Tappable, Text} from '../../components/basics';
import useDueList from '../../hook/useDueList';
import useRingingCount from '../../hook/useRingingCount';
import {useTranslation} from '../../hook/useTranslation';
import {formatDay} from '../../utils/format';
import TodayCard from './_Partials/TodayCard';

const CARDS_SHOWN = 4;

function summaryOf({overdue, today, upcoming, none}, t) {
  const counted = (key, rows) =>
    rows.length > 0 && t(`summary.${key}`, {count: rows.length});
  const due = [counted('overdue', overdue), counted('today', today)].filter(
    Boolean,
  );
  if (due.length > 0) return due.join(' · ');
  const nextDate = min(upcoming.map(({state}) => state.nextDate));
  const next = nextDate && t('summary.next', {date: formatDay(nextDate)});
  const parts = [next, counted('none', none)].filter(Boolean);
  return parts.join(' · ') || t('summary.nothing');
}

function Bell() {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const count = useRingingCount();
  return (
    <Tappable
      label={t('summary.reminders', {count})}
      onPress={() => navigation.navigate('Reminders')}
      style={layout.centered}
    >
      <View>
        <Icon
          name={count > 0 ? 'bell-ring-outline' : 'bell-outline'}
          tone="info"
        />
        {count > 0 && <Dot style={styles.dot} />}
      </View>
    </Tappable>
  );
}

/** Today's follow-ups, under the way into the due list and the reminders. */
export default function DueSummary() {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const list = useDueList();
  const count = list.overdue.length + list.today.length;
  const summary = summaryOf(list, t);
  const quietView = list.upcoming.length > 0 ? 'upcoming' : 'none';
  const cards = useMemo(
    () => earliestFirst(list.today).slice(0, CARDS_SHOWN),
    [list],
  );
  const openList = () =>
    navigation.navigate('DueFollowUps', {view: count > 0 ? 'due' : quietView});
  return (
    <>
      <View style={styles.band}>
        <Tappable onPress={openList} style={styles.heading}>
          <Text variant="strong">{t('list.title')}</Text>
          <Text variant="label" tone="info" style={layout.shrink}>
            {summary}
          </Text>
        </Tappable>
        <Bell />
      </View>
      {cards.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        >
          {cards.map((row) => (
            <TodayCard key={row.id} {...row} />
          ))}
          {list.today.length > cards.length && (
            <Button
              compact
              variant="text"
              title={t('summary.more', {
                count: list.today.length - cards.length,
              })}
              onPress={openList}
            />
          )}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    paddingRight: space.sm,
    backgroundColor: colors.surface,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  cards: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  dot: {position: 'absolute', top: -space.xs, right: -space.xs},
});
