import {useNavigation} from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles';
import {Card, List, Row, Text} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {formatMonth, formatRecent} from '../../utils/format';
import ActivityCard from './_Partials/ActivityCard';
import ListControls from './_Partials/ListControls';
import {NoticeLine} from './_Partials/Notices';
import useListedActivities from './_Partials/useListedActivities';
import useNewThisVisit from './_Partials/useNewThisVisit';
import useSituation from './_Partials/useSituation';
import useTakeOffer from './_Partials/useTakeOffer';

const NO_FILTER = {};
const NONE = [];
// It counts the month's heading.
const ROWS_IN_VIEW = 5;

function byMonth(activities, zone) {
  const months = groupBy(activities, ({startsAt}) =>
    formatMonth(startsAt, zone),
  );
  return Object.entries(months).map(([title, data]) => ({
    key: title,
    title,
    data,
  }));
}

export default function ActivityList() {
  const {t} = useTranslation('activities');
  const navigation = useNavigation();
  const [view, setView] = useState('upcoming');
  // Each view has its own, or a search for a workshop would hide the seats in Mine.
  const [filters, setFilters] = useState({});
  const filter = filters[view] ?? NO_FILTER;
  const setFilter = (chosen) => setFilters({...filters, [view]: chosen});
  const isFiltered = Object.keys(filter).length > 0;
  const situation = useSituation();
  const takeOffer = useTakeOffer();
  const {fresh, ...markingAsSeen} = useNewThisVisit();
  const leading = view === 'upcoming' && !isFiltered ? fresh : NONE;
  const {activities, loadedAt, ...listState} = useListedActivities(
    view,
    filter,
    situation,
    leading,
  );
  const sections = useMemo(
    () => [
      {
        key: 'new',
        title: t('new.title'),
        data: activities.slice(0, leading.length),
      },
      ...byMonth(activities.slice(leading.length), situation.timeZone),
    ],
    [activities, leading, situation.timeZone, t],
  );

  const open = useCallback(
    (activityId) => navigation.navigate('ActivityDetail', {activityId}),
    [navigation],
  );
  const renderItem = useCallback(
    ({item}) => (
      <ActivityCard
        activity={item}
        isNew={fresh.some(({id}) => id === item.id)}
        situation={situation}
        onOpen={open}
        onTakeOffer={takeOffer}
      />
    ),
    [fresh, situation, open, takeOffer],
  );

  const reason = isFiltered ? 'filtered' : view;
  const wayOut = isFiltered
    ? {title: t('empty.filtered.action'), onPress: () => setFilter(NO_FILTER)}
    : view !== 'upcoming' && {
        title: t('empty.browse'),
        onPress: () => setView('upcoming'),
      };

  const header = (
    <View style={styles.header}>
      <ListControls
        view={view}
        onView={setView}
        filter={filter}
        onFilter={setFilter}
      />
      <NoticeLine situation={situation} onOpen={open} onTakeOffer={takeOffer} />
      {loadedAt && !situation.isOnline ? (
        <Text variant="caption" tone="muted">
          {t('listUpdated', {time: formatRecent(loadedAt)})}
        </Text>
      ) : null}
      {view === 'mine' && !isFiltered && (
        <Card flush tone="default">
          <Row
            icon="calendar-sync-outline"
            title={t('feed.title')}
            subtitle={t('feed.invitation')}
            ruled={false}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
        </Card>
      )}
    </View>
  );

  return (
    <List
      cards
      {...listState}
      {...markingAsSeen}
      initialNumToRender={ROWS_IN_VIEW}
      keyboardDismissMode="on-drag"
      sections={sections}
      renderItem={renderItem}
      header={header}
      empty={{
        icon: isFiltered ? 'magnify' : 'calendar-blank-outline',
        title: t(`empty.${reason}.title`),
        message: t(`empty.${reason}.message`),
        action: wayOut && {...wayOut, variant: 'outline'},
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: space.xs, paddingTop: space.xs, paddingHorizontal: space.md},
});
