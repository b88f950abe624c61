import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../../../assets/styles';
import {Icon, Photo, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDateTime, formatTime} from '../../../utils/format';
import {callText, isMissedCall} from './wording';

const PHOTO_SIZE = 2 * sizes.thumbnail;

const deliveryOf = ({readAt, unsent}) => unsent ?? (readAt ? 'read' : 'sent');

function Content({message, tone}) {
  const {t} = useTranslation('consult');
  const {kind, body, url = body, sentAt} = message;
  if (kind === 'image') {
    const label = t('chat.photoAt', {time: formatDateTime(sentAt)});
    return (
      <Photo url={url} label={label} size={PHOTO_SIZE} style={styles.photo} />
    );
  }
  if (kind === 'call') {
    const isMissed = isMissedCall(message);
    const ink = isMissed ? 'warning' : tone;
    return (
      <View style={layout.row}>
        <Icon name={isMissed ? 'phone-missed' : 'video-outline'} tone={ink} />
        <Text variant="strong" tone={ink} style={layout.shrink}>
          {callText(t, message)}
        </Text>
      </View>
    );
  }
  return (
    <Text selectable tone={tone}>
      {body}
    </Text>
  );
}

function ChatLine({message}) {
  const {t} = useTranslation('consult');
  const isMine = message.sender === 'therapist';
  const time = formatTime(message.sentAt);
  const hasDelivery = isMine && message.kind !== 'call';
  return (
    <View style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
      <Content message={message} tone={isMine ? 'inverse' : 'default'} />
      <Text
        variant="tiny"
        tone={isMine ? 'inverse' : 'muted'}
        style={styles.footnote}
      >
        {hasDelivery
          ? `${time} · ${t(`chat.delivery.${deliveryOf(message)}`)}`
          : time}
      </Text>
    </View>
  );
}

export default memo(ChatLine);

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: space.hair,
    marginHorizontal: space.inset,
    marginBottom: space.sm,
    paddingHorizontal: space.sm + space.hair,
    paddingVertical: space.sm - space.hair,
    borderRadius: radius.bubble,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radius.input,
    backgroundColor: colors.primary,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.input,
    backgroundColor: colors.white,
  },
  photo: {marginVertical: space.xs},
  footnote: {alignSelf: 'flex-end'},
});
