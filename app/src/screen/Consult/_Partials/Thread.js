import {useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {MessagesContainer} from 'react-native-gifted-chat';
import {colors, layout, space} from '../../../assets/styles';
import {Banner, Button, EmptyState, Loading, Text} from '../../../components';
import {KeyboardAvoidingView} from '../../../device/keyboard';
import {useToday} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatAs, formatLongDay} from '../../../utils/format';
import ChatLine from './ChatLine';
import Composer from './Composer';
import useChatHistory from './useChatHistory';
import useChatSender from './useChatSender';
import {previewText} from './wording';

const ME = {_id: 'therapist'};
const LIST = {tabIndex: 0, initialNumToRender: 15, windowSize: 7};

const forGiftedChat = (message) => ({
  _id: message.id,
  createdAt: Date.parse(message.sentAt),
  user: {_id: message.sender},
  message,
});

function DayLabel({createdAt}) {
  const {t} = useTranslation();
  const day = formatAs('YYYY-MM-DD', createdAt);
  const isToday = useToday() === day;
  return (
    <Text center variant="label" tone="muted" style={styles.day}>
      {isToday ? t('today') : formatLongDay(day)}
    </Text>
  );
}

const renderDay = ({createdAt}) => <DayLabel createdAt={createdAt} />;
const renderLine = ({currentMessage}) => (
  <ChatLine message={currentMessage.message} />
);

/** What stands in for messages that are not there, or not here yet. */
function Missing({history: {isIncomplete, error, refetch}, isBlank, last}) {
  const {t} = useTranslation('consult');
  if (!isBlank) {
    if (!isIncomplete || !error) return null;
    const action = {title: t('retry'), onPress: refetch};
    return (
      <Banner flush tone="warning" message={t('chat.behind')} action={action} />
    );
  }
  let content = <Loading />;
  if (!isIncomplete) {
    content = (
      <EmptyState icon="message-text-outline" title={t('chat.nothingYet')} />
    );
  } else if (error) {
    content = (
      <EmptyState
        icon="cloud-alert-outline"
        title={t('chat.notLoaded')}
        message={t('chat.lastMessage', {words: previewText(t, last)})}
        action={{title: t('retry'), variant: 'outline', onPress: refetch}}
      />
    );
  }
  return <View style={StyleSheet.absoluteFill}>{content}</View>;
}

export default function Thread({patient, conversation, note, disabled}) {
  const {t} = useTranslation('consult');
  const list = useRef(null);
  const history = useChatHistory(patient.id, conversation);
  const send = useChatSender(patient);
  const {messages} = history;
  const queued = conversation?.queued;

  const lines = useMemo(() => {
    const stored = new Set(messages.map(({id}) => id));
    const unstored = (queued ?? []).filter(({id}) => !stored.has(id));
    return [...unstored, ...messages].map(forGiftedChat);
  }, [messages, queued]);

  function sendAndShow(content) {
    list.current?.scrollToOffset({offset: 0});
    return send(content);
  }

  // Only the library's list: its whole chat mounts a second keyboard provider, which breaks the first on Android.
  return (
    <GestureHandlerRootView style={styles.frame}>
      <KeyboardAvoidingView
        automaticOffset
        behavior="translate-with-padding"
        style={layout.fill}
      >
        <View style={styles.ground}>
          <MessagesContainer
            user={ME}
            messages={lines}
            forwardRef={list}
            listProps={LIST}
            isDayAnimationEnabled={false}
            renderDay={renderDay}
            renderMessage={renderLine}
            loadEarlierMessagesProps={{
              isAvailable: history.hasNextPage,
              isInfiniteScrollEnabled: !history.error,
              isLoading: history.isFetching,
              onPress: history.fetchNextPage,
            }}
            renderLoadEarlier={() => (
              <Button
                variant="text"
                title={t('chat.earlier')}
                loading={history.isFetchingNextPage}
                onPress={() => history.fetchNextPage()}
              />
            )}
          />
          <Missing
            history={history}
            isBlank={lines.length === 0}
            last={conversation?.lastMessage}
          />
        </View>
        <Composer
          patientId={patient.id}
          note={note}
          disabled={disabled}
          onSend={sendAndShow}
        />
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  ground: {flex: 1, backgroundColor: colors.band},
  day: {paddingTop: space.sm, paddingBottom: space.inset},
});
