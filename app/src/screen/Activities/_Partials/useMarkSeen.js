import {useMemo} from 'react';
import {waitingReminder} from '#domain/activities/timing.js';
import {useToast} from '../../../components';
import {useQueueEdit} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

/** Tells the server, and so the therapist's other devices, what has been seen here. */
export default function useMarkSeen() {
  const {t} = useTranslation('activities');
  const toast = useToast();
  const queueEdit = useQueueEdit();

  return useMemo(() => {
    const post = (edit) =>
      queueEdit({
        method: 'POST',
        isDisposable: true,
        isUncounted: true,
        ...edit,
      }).catch((error) => toast(error.message, {tone: 'danger'}));
    return {
      notice: ({id, activity}) =>
        post({
          label: t('notice.unsent', {title: activity.title}),
          path: `/activity-notices/${id}/seen`,
          shows: [{kind: 'activityNotice', id, remove: true}],
        }),

      reminder(activity, now) {
        const {id, title} = activity;
        const at = waitingReminder(activity, now)?.at;
        if (!at) return;
        post({
          label: t('notice.unsent', {title}),
          path: `/activities/${id}/reminder-seen`,
          body: {at},
          shows: [{kind: 'myActivity', id, set: {reminderSeen: at}}],
        });
      },

      newActivities: (activityIds) =>
        post({
          label: t('new.unsent'),
          path: '/new-activities/seen',
          body: {activityIds},
          shows: activityIds.map((id) => ({
            kind: 'newActivity',
            id,
            remove: true,
          })),
        }),
    };
  }, [queueEdit, t, toast]);
}
