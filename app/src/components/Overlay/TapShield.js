import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

// A little longer than a double tap, and shorter than it takes to read anything.
const TIME_TO_SEE_MS = 400;

const takeTouch = () => true;

/**
 * Covers its parent for a moment after it is mounted or its `key` changes,
 * so that the second half of a double tap cannot act on what has only just appeared.
 */
export default function TapShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setUp, TIME_TO_SEE_MS, false);
    return () => clearTimeout(timer);
  }, []);
  if (!isUp) return null;
  return (
    <View
      testID="tap-shield"
      onStartShouldSetResponder={takeTouch}
      style={StyleSheet.absoluteFill}
    />
  );
}
