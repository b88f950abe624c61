import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Button, useToast} from '../../../components';
import {useQueueEdit, useRecords} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import NoticeCard from './NoticeCard';

/** The unseen notices, newest first: all of them, or with `activityId` that one's. */
export default function Notices({activityId, otherwise = null, ...props}) {
  const {t} = useTranslation('activities');
  const toast = useToast();
  const queueEdit = useQueueEdit();
  const [showsAll, setShowsAll] = useState(false);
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
  // One at a time in a list, so that notices never push the activities out of sight.
  const shown = activityId || showsAll ? unseen : unseen.slice(0, 1);
  const more = unseen.length - shown.length;
  return (
    <View style={layout.tight}>
      {shown.map(({notice, activity}) => (
        <NoticeCard
          key={notice.id}
          notice={notice}
          activity={activity}
          onSeen={() => markSeen(notice, activity)}
          {...props}
        />
      ))}
      {more > 0 && (
        <Button
          compact
          variant="text"
          icon="chevron-down"
          title={t('notice.more', {count: more})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}
