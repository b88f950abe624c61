import {useDeferredValue, useState} from 'react';
import {Loading} from '../components/basics';
import {OverlayProvider} from '../components/Overlay';
import {useAccount, useSession} from '../hook/data';
import ActivityAgent from '../screen/Activities/ActivityAgent';
import StorageFailed from '../screen/Auth/StorageFailed';
import AwaitedAnswer from '../screen/UnsentEdits/AwaitedAnswer';
import TakeBackSaved from '../screen/UnsentEdits/TakeBackSaved';
import CallAgent from '../screen/Call/CallAgent';
import ReminderAgent from '../screen/Reminders/ReminderAgent';
import guestScreens from './guestScreens';
import innerScreens from './screens';
import Stack from './Stack';
import Tabs, {TABS} from './Tabs';
import usePreloading from './usePreloading';

const SCREENS = [{name: 'Tabs', component: Tabs}, ...innerScreens];
const LOADED_LATER = [...TABS, ...innerScreens];

function SignedIn() {
  const {status} = useAccount();
  const [start] = useState(
    status
      ? undefined
      : {index: 1, routes: [{name: 'Tabs'}, {name: 'Credentials'}]},
  );
  usePreloading(LOADED_LATER);
  // The list is drawn before the notifications are planned.
  const isDrawn = useDeferredValue(true, false);
  return (
    <Stack screens={SCREENS} initialState={start}>
      {isDrawn && <ReminderAgent />}
      {isDrawn && <ActivityAgent />}
      <AwaitedAnswer />
      <TakeBackSaved />
      <CallAgent />
    </Stack>
  );
}

const BY_STATUS = {
  starting: <Loading />,
  failed: <StorageFailed />,
  signedOut: <Stack screens={guestScreens} />,
  signedIn: <SignedIn />,
};

export default function Navigation() {
  const {status} = useSession();
  // The key closes every sheet and dialog with the session that opened it.
  return <OverlayProvider key={status}>{BY_STATUS[status]}</OverlayProvider>;
}
