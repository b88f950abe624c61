import {useMemo} from 'react';
import {ringing} from '#domain/follow-ups/due.js';
import {useAccount, useNow, useRecords} from './data';
import useRemindedActivities from './useRemindedActivities';

export default function useRingingCount() {
  const states = useRecords('followUpState');
  const account = useAccount();
  const now = useNow();
  const activities = useRemindedActivities();
  const followUps = useMemo(
    () => ringing(states, account, now).length,
    [states, account, now],
  );
  return followUps + activities.length;
}
