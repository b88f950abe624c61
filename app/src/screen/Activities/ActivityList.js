import {useNavigation} from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles';
import {Card, List, Row, Text} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {formatMonth, formatRecent} from '../../utils/format';
import ActivityCard from './_Partials/ActivityCard';
import HoursSummary from './_Partials/HoursSummary';
import ListControls from './_Partials/ListControls';
import Notices from './_Partials/Notices';
import useListedActivities from './_Partials/useListedActivities';
import useSituation from './_Partials/useSituation';
import useTakeOffer from './_Partials/useTakeOffer';

const NO_FILTER = {};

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
  const [filter, setFilter] = useState(NO_FILTER);
  const situation = useSituation();
  const takeOffer = useTakeOffer();
  const {activities, loadedAt, ...listState} = useListedActivities(
    view,
    filter,
    situation,
  );
  const sections = useMemo(
    () => byMonth(activities, situation.timeZone),
    [activities, situation.timeZone],
  );

  const open = useCallback(
    (activityId) => navigation.navigate('ActivityDetail', {activityId}),
    [navigation],
  );
  const renderItem = useCallback(
    ({item}) => (
      <ActivityCard
        activity={item}
        situation={situation}
        onOpen={open}
        onTakeOffer={takeOffer}
      />
    ),
    [situation, open, takeOffer],
  );

  const isFiltered = Object.keys(filter).length > 0;
  const reason = isFiltered ? 'filtered' : view;
  const wayOut = isFiltered
    ? {title: t('empty.filtered.action'), onPress: () => setFilter(NO_FILTER)}
    : view !== 'upcoming' && {
        title: t('empty.browse'),
        onPress: () => setView('upcoming'),
      };

  const header = (
    <View style={styles.header}>
      <Notices situation={situation} onOpen={open} onTakeOffer={takeOffer} />
      <ListControls
        view={view}
        onView={setView}
        filter={filter}
        onFilter={setFilter}
      />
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
      {view === 'past' && !isFiltered && (
        <HoursSummary timeZone={situation.timeZone} />
      )}
    </View>
  );

  return (
    <List
      cards
      {...listState}
      initialNumToRender={6}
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
  header: {gap: space.sm, paddingTop: space.inset, paddingHorizontal: space.md},
});
