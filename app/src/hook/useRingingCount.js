import {useMemo} from 'react';
import {ringing} from '#domain/follow-ups/due.js';
import {useAccount, useNow, useRecords} from './data';

export default function useRingingCount() {
  const states = useRecords('followUpState');
  const account = useAccount();
  const now = useNow();
  return useMemo(
    () => ringing(states, account, now).length,
    [states, account, now],
  );
}
