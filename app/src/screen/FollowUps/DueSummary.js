import {useNavigation} from '@react-navigation/native';
import min from 'lodash/min';
import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space} from '../../assets/styles';
import {Badge, Dot, Icon, Row, Tappable} from '../../components/basics';
import useDueList from '../../hook/useDueList';
import useIsCramped from '../../hook/useIsCramped';
import useRingingCount from '../../hook/useRingingCount';
import {useTranslation} from '../../hook/useTranslation';
import {formatDay} from '../../utils/format';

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
      style={[layout.centered, styles.bell]}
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

/** The way into the due list and the reminders, on the Patients tab. */
export default function DueSummary() {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const list = useDueList();
  const count = list.overdue.length + list.today.length;
  const summary = summaryOf(list, t);
  const quietView = list.upcoming.length > 0 ? 'upcoming' : 'none';
  return (
    <View style={styles.line}>
      <View style={layout.fill}>
        <Row
          ruled={false}
          chevron={count === 0}
          icon="calendar-clock-outline"
          title={t('list.title')}
          subtitle={summary}
          right={
            count > 0 &&
            !isCramped && (
              <Badge
                solid
                tone={list.overdue.length > 0 ? 'warning' : 'info'}
                label={String(count)}
              />
            )
          }
          onPress={() =>
            navigation.navigate('DueFollowUps', {
              view: count > 0 ? 'due' : quietView,
            })
          }
        />
      </View>
      <Bell />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.band,
  },
  bell: {
    width: sizes.row,
    borderLeftWidth: sizes.rule,
    borderLeftColor: colors.band,
  },
  dot: {position: 'absolute', top: -space.xs, right: -space.xs},
});
