// No hooks here: the background check plans the same triggers with no screen.
import {lruMemoize} from '@reduxjs/toolkit';
import {activityTriggers} from './activities';
import {followUpTriggers} from './followUps';

// Each saved follow-up plans the triggers again, and changes no activity.
const forActivities = lruMemoize(activityTriggers);

/** Everything that the therapist's settings want a notification for. */
export const wantedTriggers = ({account, followUpState, myActivity}, now) => [
  ...(account.notifications.followUps
    ? followUpTriggers(followUpState, account, now)
    : []),
  ...(account.notifications.activities ? forActivities(myActivity, now) : []),
];
