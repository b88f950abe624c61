import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import {useEffect, useMemo, useState} from 'react';
import {matcherFor} from '#domain/activities/filter.js';
import {byStart, hasEnded} from '#domain/activities/timing.js';
import {
  useHasSynced,
  useNextPage,
  useRecords,
  useRefresh,
} from '../../../hook/data';
import {
  useCatalogueInfiniteQuery,
  useFoundActivitiesInfiniteQuery,
} from '../../../services/activities';
import {fromDeviceClock} from '../../../utils/clock';
import useCurrentSeating from './useCurrentSeating';

const TYPING_PAUSE_MS = 250;
const EVERYTHING = {};
const NONE = [];

// An activity that moves between two page loads can arrive in both.
const itemsOf = (data) =>
  uniqBy(
    data?.pages.flatMap((page) => page.items),
    'id',
  );

function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

/** Until the server answers a search, and offline, the loaded catalogue is searched instead. */
function useUpcoming(filter, matches, {isOnline, now, timeZone}) {
  const asked = useSettled(filter);
  const isSearching = isOnline && !isEmpty(filter);
  const catalogue = useCatalogueInfiniteQuery(EVERYTHING);
  const found = useFoundActivitiesInfiniteQuery(
    {...asked, timeZone},
    {
      skip: !isSearching || asked !== filter,
    },
  );
  const wanted = isSearching ? found : catalogue;
  const shown = wanted.currentData ? wanted : catalogue;
  const isFound = shown === found;
  const {currentData} = shown;
  const nextPage = useNextPage(wanted);

  const activities = useMemo(
    () =>
      itemsOf(currentData).filter(
        (activity) =>
          !hasEnded(activity, now) && (isFound || matches(activity)),
      ),
    [currentData, isFound, matches, now],
  );
  return {
    activities,
    error: isOnline || !currentData ? wanted.error : undefined,
    loadedAt:
      shown.fulfilledTimeStamp && fromDeviceClock(shown.fulfilledTimeStamp),
    loading: !wanted.currentData && !wanted.error,
    loadingMore: wanted.isFetchingNextPage,
    onEndReached: isOnline ? nextPage : undefined,
    onRefresh: wanted.isUninitialized ? catalogue.refetch : wanted.refetch,
  };
}

function useOwn(isPast, matches, now) {
  const mine = useRecords('myActivity');
  const loading = !useHasSynced();
  const {onRefresh} = useRefresh();
  const activities = useMemo(() => {
    const inOrder = mine
      .filter(
        (activity) => hasEnded(activity, now) === isPast && matches(activity),
      )
      .sort(byStart);
    return isPast ? inOrder.reverse() : inOrder;
  }, [mine, isPast, matches, now]);
  return {activities, loading, onRefresh};
}

// A new activity may lie past the pages that are loaded. Where it does not, the list's copy is the later.
function ledBy(leading, activities) {
  const loaded = keyBy(activities, 'id');
  const copies = leading.map((activity) => loaded[activity.id] ?? activity);
  return unionBy(copies, activities, 'id');
}

/** The activities of one view, after any `leading`, with the props that a List needs for its states. */
export default function useListedActivities(
  view,
  filter,
  situation,
  leading = NONE,
) {
  const matches = useMemo(
    () => matcherFor(filter, situation),
    [filter, situation],
  );
  const upcoming = useUpcoming(
    view === 'upcoming' ? filter : EVERYTHING,
    matches,
    situation,
  );
  const own = useOwn(view === 'past', matches, situation.now);
  const withSeating = useCurrentSeating();
  const listed = view === 'upcoming' ? upcoming : own;
  const activities = useMemo(
    () => ledBy(leading, listed.activities).map(withSeating),
    [leading, listed.activities, withSeating],
  );
  return {...listed, activities};
}
