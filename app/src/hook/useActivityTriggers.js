import {useMemo} from 'react';
import {remindersFor} from '#domain/activities/timing.js';
import {placeOf} from '../utils/activityWords';
import {formatDay, formatTime} from '../utils/format';
import {useAccount, useNow, useRecords} from './data';
import {useTranslation} from './useTranslation';

/** The reminders that the therapist's seats call for, as local notifications. */
export default function useActivityTriggers() {
  const {t} = useTranslation('activities');
  const mine = useRecords('myActivity');
  const zone = useAccount()?.timeZone;
  const now = useNow();
  return useMemo(
    () =>
      mine.flatMap((activity) =>
        remindersFor(activity, now).map(({lead, at}) => ({
          id: `activity-${lead}-${activity.id}`,
          at,
          title: t(`reminder.${lead}`, {
            day: formatDay(activity.startsAt, zone),
            time: formatTime(activity.startsAt, zone),
          }),
          body: `${activity.title} · ${placeOf(activity)}`,
          route: {name: 'ActivityDetail', params: {activityId: activity.id}},
        })),
      ),
    [mine, now, zone, t],
  );
}
