import {useMemo} from 'react';
import {phaseOf} from '#domain/activities/timing.js';
import {useNow, useRecords} from './data';

/** The activities that are new to the therapist, while they can still sign up. */
export default function useNewActivities() {
  const unseen = useRecords('newActivity');
  const now = useNow();
  return useMemo(
    () => unseen.filter((activity) => phaseOf(activity, now) === 'open'),
    [unseen, now],
  );
}
