import {useNavigation} from '@react-navigation/native';
import max from 'lodash/max';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {Avatar, Badge, NamesakeNote, Row, Text} from '../../../components';
import {useRecord, useToday} from '../../../hook/data';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {formatAs, formatShortDate, formatTime} from '../../../utils/format';
import {previewText} from './wording';

const STATUS_TONES = {open: 'success', expired: 'warning', declined: 'muted'};

export const lastActivity = ({consultation, lastMessage, queued}) =>
  max([
    queued?.[0].sentAt,
    lastMessage?.sentAt,
    consultation?.openedAt,
    consultation?.requestedAt,
  ]);

function ConversationRow({conversation}) {
  const {t} = useTranslation('consult');
  const navigation = useNavigation();
  const {id: patientId, consultation, unread} = conversation;
  const patient = useRecord('patient', patientId);
  const name = patient?.name ?? '';
  const at = lastActivity(conversation);
  const isToday = useToday() === formatAs('YYYY-MM-DD', at);
  const when = isToday ? formatTime(at) : formatShortDate(at);
  const tone = STATUS_TONES[consultation?.status];
  const [queued] = conversation.queued ?? [];
  const isCramped = useIsCramped();
  const line = isCramped ? styles.stacked : layout.row;
  const grown = !isCramped && layout.fill;
  const preview = previewText(t, queued ?? conversation.lastMessage);

  return (
    <Row
      chevron={false}
      left={<Avatar name={name} />}
      onPress={() => navigation.navigate('Conversation', {patientId})}
    >
      <View style={line}>
        <View style={[layout.wrap, grown, styles.title]}>
          <Text variant="strong" numberOfLines={1} style={layout.shrink}>
            {name}
          </Text>
          {tone && (
            <Badge label={t(`status.${consultation.status}`)} tone={tone} />
          )}
          {queued?.unsent && (
            <Badge label={t(`chat.delivery.${queued.unsent}`)} tone="warning" />
          )}
        </View>
        <Text variant="caption" tone={unread ? 'info' : 'muted'}>
          {when}
        </Text>
      </View>
      <NamesakeNote patient={patient} />
      <View style={line}>
        <Text
          variant={unread ? 'label' : 'caption'}
          tone={unread ? 'default' : 'muted'}
          numberOfLines={2}
          style={grown}
        >
          {preview}
        </Text>
        {unread > 0 && (
          <Badge solid tone="info" label={t('inbox.unread', {count: unread})} />
        )}
      </View>
    </Row>
  );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
  stacked: {gap: space.hair},
  title: {rowGap: space.hair},
});
