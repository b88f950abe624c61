import sortBy from 'lodash/sortBy';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components';
import {useQueueEdit, useRecords} from '../../../hook/data';
import NoticeCard from './NoticeCard';

/** The unseen notices, newest first: all of them, or with `activityId` that one's. */
export default function Notices({activityId, otherwise = null, ...props}) {
  const {t} = useTranslation('activities');
  const toast = useToast();
  const queueEdit = useQueueEdit();
  const mine = useRecords('myActivity');
  const unseen = sortBy(useRecords('activityNotice'), ['createdAt', 'id'])
    .reverse()
    .filter((notice) => !activityId || notice.activityId === activityId)
    .map((notice) => ({
      notice,
      activity: mine.find(({id}) => id === notice.activityId),
    }))
    .filter(({activity}) => activity);

  const markSeen = ({id}, {title}) =>
    queueEdit({
      label: t('notice.unsent', {title}),
      method: 'POST',
      path: `/activity-notices/${id}/seen`,
      shows: [{kind: 'activityNotice', id, remove: true}],
    }).catch((error) => toast(error.message, {tone: 'danger'}));

  if (unseen.length === 0) return otherwise;
  return unseen.map(({notice, activity}) => (
    <NoticeCard
      key={notice.id}
      notice={notice}
      activity={activity}
      onSeen={() => markSeen(notice, activity)}
      {...props}
    />
  ));
}
