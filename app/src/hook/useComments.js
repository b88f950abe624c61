import {useQueueEdit, useRecords} from './data';
import {useTranslation} from './useTranslation';

/** A patient's unread comments, newest first, and how to mark some as seen. */
export default function useComments(patient) {
  const {t} = useTranslation('care');
  const queueEdit = useQueueEdit();
  const unread = useRecords('comment')
    .filter(({patientId}) => patientId === patient.id)
    .sort((a, b) => b.unreadAt.localeCompare(a.unreadAt));
  const markSeen = (comments) =>
    queueEdit({
      label: t('comments.unsentLabel', {name: patient.name}),
      method: 'POST',
      path: `/patients/${patient.id}/comments/seen`,
      body: {comments: comments.map(({id, comment}) => ({id, comment}))},
      shows: comments.map(({id}) => ({kind: 'comment', id, remove: true})),
      isDisposable: true,
      isUncounted: true,
    });
  return {unread, markSeen};
}
