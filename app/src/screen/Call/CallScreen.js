import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import {Avatar, Text} from '../../components/basics';
import TopLayer from '../../device/TopLayer';
import {StreamView} from '../../device/webrtc';
import {useRecord} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {formatDuration} from '../../utils/format';
import CallControls from './_Partials/CallControls';
import CallEnding from './_Partials/CallEnding';

function Elapsed({since}) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return formatDuration(Math.round((now - since) / 1000));
}

function Status({view: {phase, connectedAt}}) {
  const {t} = useTranslation('consult');
  if (phase === 'ended') return null;
  return phase === 'connected' ? (
    <Text role="timer" tone="inverse">
      <Elapsed since={connectedAt} />
    </Text>
  ) : (
    <Text aria-live="polite" tone="inverse">
      {t(`call.phase.${phase}`)}
    </Text>
  );
}

export default function CallScreen({view, controls, onClose}) {
  const {t} = useTranslation('consult');
  const {top, bottom} = useSafeAreaInsets();
  const name = useRecord('patient', view.patientId)?.name ?? '';
  const {phase, localStream, remoteStream, connectedAt, isCameraOff} = view;
  const isOver = phase === 'ended';
  const hasPicture = Boolean(remoteStream && connectedAt);

  return (
    <TopLayer
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('call.title')}
      // A stray back gesture must not hang up.
      onRequestClose={() => isOver && onClose()}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
        {hasPicture && (
          <StreamView stream={remoteStream} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.top, {top}]}>
          {hasPicture && (
            <View style={styles.plate}>
              <Text
                heading={1}
                variant="strong"
                tone="inverse"
                numberOfLines={2}
              >
                {name}
              </Text>
              <Status view={view} />
            </View>
          )}
          {localStream && !isCameraOff && (
            <StreamView isOwn stream={localStream} style={styles.own} />
          )}
        </View>
        <View
          style={[layout.fill, layout.centered, layout.stack, layout.gutters]}
        >
          {!hasPicture && (
            <>
              <Avatar name={name} size={sizes.thumbnail} />
              <Text
                center
                heading={1}
                variant="title"
                tone="inverse"
                numberOfLines={3}
              >
                {name}
              </Text>
              <Status view={view} />
            </>
          )}
        </View>
        {isOver ? (
          <CallEnding view={view} onClose={onClose} />
        ) : (
          <CallControls view={view} controls={controls} />
        )}
      </View>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.black},
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    margin: space.inset,
  },
  plate: {
    flexShrink: 1,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  own: {
    width: sizes.thumbnail,
    height: (sizes.thumbnail * 4) / 3,
    marginLeft: 'auto',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
