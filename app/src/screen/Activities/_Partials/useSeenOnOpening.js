import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {waitingReminder} from '#domain/activities/timing.js';
import {useRecord, useStableCallback} from '../../../hook/data';
import useMarkSeen from './useMarkSeen';

/** An activity whose page is in view is no longer new, and its reminder has done its job. */
export default function useSeenOnOpening(activityId, now) {
  const markSeen = useMarkSeen();
  const isFocused = useIsFocused();
  const isNew = Boolean(useRecord('newActivity', activityId));
  const own = useRecord('myActivity', activityId);
  const remindedAt = own && waitingReminder(own, now)?.at;
  const dismissReminder = useStableCallback(() => markSeen.reminder(own, now));

  useEffect(() => {
    if (isFocused && isNew) markSeen.newActivities([activityId]);
  }, [isFocused, isNew, activityId, markSeen]);

  useEffect(() => {
    if (isFocused && remindedAt) dismissReminder();
  }, [isFocused, remindedAt, dismissReminder]);
}
