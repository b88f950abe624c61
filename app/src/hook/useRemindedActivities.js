import {useMemo} from 'react';
import {byStart, waitingReminder} from '#domain/activities/timing.js';
import {useNow, useRecords} from './data';

/** The therapist's activities whose reminder has rung and waits to be seen. */
export default function useRemindedActivities() {
  const mine = useRecords('myActivity');
  const now = useNow();
  return useMemo(
    () =>
      mine.filter((activity) => waitingReminder(activity, now)).sort(byStart),
    [mine, now],
  );
}
