import {remindersFor} from '#domain/activities/timing.js';
import {placeOf} from '../activityWords';
import {formatDay, formatTime} from '../format';
import {translatorFor} from '../translator';

/** The reminders that the therapist's seats call for. */
export function activityTriggers(mine, now) {
  const t = translatorFor('activities');
  return mine.flatMap((activity) =>
    remindersFor(activity, now).map(({lead, at}) => ({
      id: `activity-${lead}-${activity.id}`,
      at,
      title: t(`reminder.${lead}`, {
        day: formatDay(activity.startsAt),
        time: formatTime(activity.startsAt),
      }),
      body: `${activity.title} · ${placeOf(activity)}`,
      route: {name: 'ActivityDetail', params: {activityId: activity.id}},
    })),
  );
}
