import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {AppState, StyleSheet} from 'react-native';
import Video from 'react-native-video';
import {useStableCallback} from '../../hook/data/useStableCallback';

// While it plays, a kill costs at most this much of the place.
const REPORT_EVERY_SECONDS = 10;

export default function Playback({
  uri,
  startAt = 0,
  autoPlay,
  onPosition,
  onEnd,
  onError,
}) {
  const player = useRef(null);
  const isFocused = useIsFocused();
  const [source] = useState({uri, startPosition: startAt * 1000});
  const place = useRef({
    at: startAt,
    reported: startAt,
    hasMoved: false,
  }).current;

  const report = useStableCallback(() => {
    if (place.at === place.reported) return;
    place.reported = place.at;
    onPosition?.(place.at);
  });

  function moveTo(seconds) {
    place.hasMoved ||= Math.floor(seconds) !== place.at;
    place.at = Math.floor(seconds);
  }

  function followProgress({currentTime}) {
    // A player can say 0 before it has gone to its start position.
    if (currentTime > 0) moveTo(currentTime);
    if (Math.abs(place.at - place.reported) >= REPORT_EVERY_SECONDS) report();
  }

  // A place from another device is followed until the video is used here.
  useEffect(() => {
    if (place.hasMoved || startAt === place.at) return;
    Object.assign(place, {at: startAt, reported: startAt});
    player.current?.seek(startAt);
  }, [place, startAt]);

  useEffect(() => {
    if (!isFocused) player.current?.pause();
  }, [isFocused]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', report);
    return () => {
      appState.remove();
      report();
    };
  }, [report]);

  return (
    <Video
      ref={player}
      testID="video"
      source={source}
      controls
      paused={!autoPlay}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={followProgress}
      onSeek={({seekTime}) => {
        moveTo(seekTime);
        report();
      }}
      onPlaybackStateChanged={({isPlaying}) => isPlaying || report()}
      onEnd={() => {
        place.reported = place.at;
        onEnd?.();
      }}
      onError={onError}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({video: {width: '100%', height: '100%'}});
