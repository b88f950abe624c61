import {useDeferredValue, useMemo} from 'react';
import {useAccount, useNow, useRecords} from '../../../hook/data';
import {wantedTriggers} from '../../../utils/triggers';

export default function useTriggers() {
  const account = useAccount();
  const followUpState = useDeferredValue(useRecords('followUpState'));
  const myActivity = useDeferredValue(useRecords('myActivity'));
  const now = useNow();
  return useMemo(
    () => wantedTriggers({account, followUpState, myActivity}, now),
    [account, followUpState, myActivity, now],
  );
}
