import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Card, Text} from '../../../components';
import {useStableCallback} from '../../../hook/data';
import useComments from '../../../hook/useComments';
import {useTranslation} from '../../../hook/useTranslation';

/** The patient's comment. Showing it marks it as seen. */
export default function PatientWords({patient, session: {id, comment}}) {
  const {t} = useTranslation('progress');
  const isFocused = useIsFocused();
  const {unread, markSeen} = useComments(patient);
  const isUnread = unread.some(
    (each) => each.id === id && each.comment === comment,
  );
  // If the phone cannot store that, the comment only stays unread.
  const markThis = useStableCallback(() =>
    markSeen([{id, comment}]).catch(() => {}),
  );
  useEffect(() => {
    if (isUnread && isFocused) markThis();
  }, [isUnread, isFocused, comment, markThis]);

  return (
    <Card tone="info">
      <Text variant="label" tone="muted">
        {t('session.comment')}
      </Text>
      <Text selectable variant="subheading">
        {comment}
      </Text>
    </Card>
  );
}
