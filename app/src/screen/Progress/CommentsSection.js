import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../assets/styles';
import {Banner, Button, Tappable, Text} from '../../components';
import useComments from '../../hook/useComments';
import {useTranslation} from '../../hook/useTranslation';
import {formatDay} from '../../utils/format';
import {joined} from '../../utils/planWords';

const SHOWN_AT_FIRST = 3;

/** A patient's unread comments, whole. One tap marks those that show as seen. */
export default function CommentsSection({patient}) {
  const {t} = useTranslation('care', {keyPrefix: 'comments'});
  const navigation = useNavigation();
  const {unread, markSeen} = useComments(patient);
  const [showsAll, setShowsAll] = useState(false);
  if (unread.length === 0) return null;

  const shown = showsAll ? unread : unread.slice(0, SHOWN_AT_FIRST);
  const hidden = unread.length - shown.length;
  const open = (sessionId) =>
    navigation.navigate('SessionDetail', {patientId: patient.id, sessionId});
  return (
    <Banner flush icon="comment-text-outline">
      {shown.map(({id, comment, itemName, date}) => (
        <Tappable key={id} onPress={() => open(id)}>
          <Text>{t('quoted', {comment})}</Text>
          <Text variant="caption" tone="muted">
            {joined([itemName, formatDay(date)])}
          </Text>
        </Tappable>
      ))}
      <View style={layout.wrap}>
        <Button
          compact
          variant="outline"
          title={t('markSeen')}
          onPress={() => markSeen(shown)}
        />
        {hidden > 0 && (
          <Button
            compact
            variant="text"
            title={t('more', {count: hidden})}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
    </Banner>
  );
}
