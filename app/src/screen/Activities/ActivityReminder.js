import {useMemo} from 'react';
import {triggerPlan} from '#domain/reminders/triggers.js';
import {Card, Text} from '../../components';
import {useNow} from '../../hook/data';
import useActivityTriggers from '../../hook/useActivityTriggers';
import useRemindedActivities from '../../hook/useRemindedActivities';
import {useTranslation} from '../../hook/useTranslation';
import {placeOf, timesFromNow} from '../../utils/activityWords';
import {formatDateTime} from '../../utils/format';
import {openScreen} from '../../utils/navigationRef';
import useSituation from './_Partials/useSituation';

/** The props of an ActivityReminder for each that waits, then for each still to ring. */
export function useListedReminders() {
  const reminded = useRemindedActivities();
  const ahead = useActivityTriggers();
  const now = useNow();
  return useMemo(
    () => [
      ...reminded.map((activity) => ({id: activity.id, activity})),
      ...triggerPlan(ahead, now),
    ],
    [reminded, ahead, now],
  );
}

function Waiting({activity}) {
  const {t} = useTranslation('activities');
  const {timeZone, now} = useSituation();
  return (
    <Card
      tone="info"
      onPress={() => openScreen('ActivityDetail', {activityId: activity.id})}
    >
      <Text variant="strong">
        {t('reminder.waiting', {times: timesFromNow(activity, timeZone, now)})}
      </Text>
      <Text variant="caption">{`${activity.title} · ${placeOf(activity)}`}</Text>
    </Card>
  );
}

export default function ActivityReminder({activity, title, body, at, route}) {
  if (activity) return <Waiting activity={activity} />;
  return (
    <Card onPress={() => openScreen(route.name, route.params)}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption">{body}</Text>
      <Text variant="caption" tone="muted">
        {formatDateTime(at)}
      </Text>
    </Card>
  );
}
