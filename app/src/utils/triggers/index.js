// No hooks here: the background check plans the same triggers with no screen.
import {activityTriggers} from './activities';
import {followUpTriggers} from './followUps';

/** Everything that the therapist's settings want a notification for. */
export const wantedTriggers = ({account, followUpState, myActivity}, now) => [
  ...(account.notifications.followUps
    ? followUpTriggers(followUpState, account, now)
    : []),
  ...(account.notifications.activities
    ? activityTriggers(myActivity, now)
    : []),
];
