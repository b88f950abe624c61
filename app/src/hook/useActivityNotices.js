import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import {useMemo} from 'react';
import {hasEnded} from '#domain/activities/timing.js';
import {useNow, useRecords} from './data';
import useRemindedActivities from './useRemindedActivities';

/** What waits for an answer, each with its `activity`: changes, newest first, and then reminders. */
export default function useActivityNotices() {
  const notices = useRecords('activityNotice');
  const mine = useRecords('myActivity');
  const reminded = useRemindedActivities();
  const now = useNow();
  return useMemo(() => {
    const byId = keyBy(mine, 'id');
    const changes = orderBy(notices, ['createdAt', 'id'], ['desc', 'desc'])
      .map((notice) => ({...notice, activity: byId[notice.activityId]}))
      .filter(({activity}) => activity && !hasEnded(activity, now));
    const reminders = reminded.map((activity) => ({
      id: activity.id,
      kind: 'reminder',
      activity,
    }));
    return [...changes, ...reminders];
  }, [notices, mine, reminded, now]);
}
