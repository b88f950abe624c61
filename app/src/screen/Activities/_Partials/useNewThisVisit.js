import {useNavigation, useRoute} from '@react-navigation/native';
import unionBy from 'lodash/unionBy';
import {useEffect, useMemo, useState} from 'react';
import {byStart} from '#domain/activities/timing.js';
import {useStableCallback} from '../../../hook/data';
import useNewActivities from '../../../hook/useNewActivities';
import useMarkSeen from './useMarkSeen';

const HALF_IN_VIEW = {itemVisiblePercentThreshold: 50};

/**
 * The new activities, and the props by which a List marks them as seen. One that
 * has been seen stays among them until the tab is left, so that its card stays put.
 */
export default function useNewThisVisit() {
  const navigation = useNavigation();
  const {key} = useRoute();
  const markSeen = useMarkSeen();
  const unseen = useNewActivities();
  const [seen, setSeen] = useState([]);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const {routes, index} = navigation.getState();
        if (routes[index].key !== key) setSeen([]);
      }),
    [navigation, key],
  );

  const onViewableItemsChanged = useStableCallback(({viewableItems}) => {
    const inView = unseen.filter(
      ({id}) =>
        viewableItems.some(({item}) => item.id === id) &&
        !seen.some((earlier) => earlier.id === id),
    );
    if (inView.length === 0 || !navigation.isFocused()) return;
    setSeen((earlier) => [...earlier, ...inView]);
    markSeen.newActivities(inView.map(({id}) => id));
  });
  // A list keeps the handler that it was first given.
  const [pairs] = useState([
    {viewabilityConfig: HALF_IN_VIEW, onViewableItemsChanged},
  ]);

  const fresh = useMemo(
    () => unionBy(unseen, seen, 'id').sort(byStart),
    [unseen, seen],
  );
  return {fresh, viewabilityConfigCallbackPairs: pairs};
}
