import {useMemo} from 'react';
import {useAccount, useIsOnline, useNow} from '../../../hook/data';
import useDeviceZone from '../../../hook/useDeviceZone';

/** All that decides, besides an activity itself, how it reads and what it offers. */
export default function useSituation() {
  const accountStatus = useAccount()?.status;
  const timeZone = useDeviceZone();
  const isOnline = useIsOnline();
  const now = useNow();
  return useMemo(
    () => ({accountStatus, timeZone, isOnline, now}),
    [accountStatus, timeZone, isOnline, now],
  );
}
