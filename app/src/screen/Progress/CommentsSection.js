import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../assets/styles';
import {Button, Card, Icon, Tappable, Text} from '../../components';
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
    <Card tone="info" style={styles.card}>
      {shown.map(({id, comment, itemName, date}) => (
        <Tappable key={id} onPress={() => open(id)} style={layout.columns}>
          <Icon name="comment-text-outline" tone="info" />
          <View style={layout.fill}>
            <Text>{t('quoted', {comment})}</Text>
            <Text variant="caption" tone="muted">
              {joined([itemName, formatDay(date)])}
            </Text>
          </View>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginVertical: space.sm, marginHorizontal: space.md},
});
