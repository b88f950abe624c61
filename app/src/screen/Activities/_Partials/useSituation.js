import {useMemo} from 'react';
import {deviceTimeZone} from '../../../device/timeZone';
import {useAccount, useIsOnline, useNow} from '../../../hook/data';

/** All that decides, besides an activity itself, how it reads and what it offers. */
export default function useSituation() {
  const account = useAccount();
  const accountStatus = account?.status;
  const timeZone = account?.timeZone ?? deviceTimeZone();
  const isOnline = useIsOnline();
  const now = useNow();
  return useMemo(
    () => ({accountStatus, timeZone, isOnline, now}),
    [accountStatus, timeZone, isOnline, now],
  );
}
