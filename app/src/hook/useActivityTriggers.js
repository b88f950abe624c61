import {useMemo} from 'react';
import {activityTriggers} from '../utils/triggers/activities';
import {useNow, useRecords} from './data';

export default function useActivityTriggers() {
  const mine = useRecords('myActivity');
  const now = useNow();
  return useMemo(() => activityTriggers(mine, now), [mine, now]);
}
