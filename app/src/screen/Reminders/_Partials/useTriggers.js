import {useDeferredValue, useMemo} from 'react';
import {reminderDays} from '#domain/reminders/triggers.js';
import {useAccount, useNow, useRecords} from '../../../hook/data';
import useActivityTriggers from '../../../hook/useActivityTriggers';
import {useTranslation} from '../../../hook/useTranslation';

// Counts only: a lock screen must not name a patient.
const triggerFor = ({date, at, due, overdue}, t) => ({
  id: `follow-ups-${date}`,
  at,
  title: t('notification.title'),
  body: [
    due > 0 && t('notification.due', {count: due}),
    overdue > 0 && t('notification.overdue', {count: overdue}),
  ]
    .filter(Boolean)
    .join(' '),
  route: {name: 'DueFollowUps'},
});

/** Everything that the therapist's settings want a notification for. */
export default function useTriggers() {
  const {t} = useTranslation('reminders');
  const {timeZone, reminderTime, notifications} = useAccount();
  const {followUps: wantsFollowUps, activities: wantsActivities} =
    notifications;
  const states = useDeferredValue(useRecords('followUpState'));
  const activities = useActivityTriggers();
  const now = useNow();
  return useMemo(() => {
    const days = wantsFollowUps
      ? reminderDays(states, {timeZone, reminderTime}, now)
      : [];
    return [
      ...days.map((day) => triggerFor(day, t)),
      ...(wantsActivities ? activities : []),
    ];
  }, [
    states,
    activities,
    timeZone,
    reminderTime,
    wantsFollowUps,
    wantsActivities,
    now,
    t,
  ]);
}
