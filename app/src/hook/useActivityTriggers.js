import {useMemo} from 'react';
import {activityTriggers} from '../utils/triggers/activities';
import {useAccount, useNow, useRecords} from './data';

export default function useActivityTriggers() {
  const mine = useRecords('myActivity');
  const account = useAccount();
  const now = useNow();
  return useMemo(
    () => activityTriggers(mine, account, now),
    [mine, account, now],
  );
}
