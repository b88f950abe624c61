import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, layout, space} from '../../assets/styles';
import {useIsOnline} from '../../hook/data';
import {useIsInCall} from '../../hook/useIsInCall';
import {useTranslation} from '../../hook/useTranslation';
import {useShortLinkMutation} from '../../services/files';
import Button from '../Button';
import Text from '../Text';
import Playback from './Playback';

function Notice({message, onRetry}) {
  const {t} = useTranslation();
  return (
    <View style={[layout.fill, layout.centered, styles.notice]}>
      <Text center tone="inverse">
        {message}
      </Text>
      {onRetry && (
        <Button
          compact
          variant="outline"
          tone="inverse"
          title={t('retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

/** An uploaded video plays from a short-lived link, so that the player never holds the token. */
function Attempt({url, onFailure, ...playback}) {
  const {t} = useTranslation();
  const [askForLink, {data: link}] = useShortLinkMutation();
  const isUploaded = url.startsWith('/');
  useEffect(() => {
    if (isUploaded)
      askForLink(url)
        .unwrap()
        .catch(() => onFailure(true));
  }, [isUploaded, url, askForLink, onFailure]);

  const uri = isUploaded ? link?.url : url;
  if (!uri) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.white}
        style={layout.fill}
      />
    );
  }
  return <Playback uri={uri} onError={() => onFailure(true)} {...playback} />;
}

/** Takes `url` and `label`, and optionally `startAt` in seconds, `autoPlay`, `onPosition(seconds)` and `onEnd`. */
export default function VideoPlayer(props) {
  const {t} = useTranslation('offline');
  const isOnline = useIsOnline();
  const [hasFailed, setFailed] = useState(!isOnline);
  useEffect(() => {
    if (isOnline) setFailed(false);
  }, [isOnline]);
  // Even a paused player takes the audio session from a call on iOS.
  const isInCall = useIsInCall();
  const [wasInterrupted, setInterrupted] = useState(false);
  if (isInCall && !wasInterrupted) setInterrupted(true);

  return (
    <View role="group" aria-label={props.label} style={styles.frame}>
      {hasFailed ? (
        <Notice
          message={t(isOnline ? 'video.failed' : 'video.offline')}
          onRetry={isOnline && (() => setFailed(false))}
        />
      ) : (
        !isInCall && (
          <Attempt
            key={props.url}
            onFailure={setFailed}
            {...props}
            autoPlay={props.autoPlay && !wasInterrupted}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', aspectRatio: 16 / 9, backgroundColor: colors.black},
  notice: {padding: space.md, gap: space.sm},
});
