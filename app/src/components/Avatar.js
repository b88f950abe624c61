import {StyleSheet, View} from 'react-native';
import {radius, sizes, tints} from '../assets/styles';
import useIsCramped from '../hook/useIsCramped';
import Text from './Text';

function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return ends
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Only a decoration, so it leaves its room to large text. */
export default function Avatar({name, tone = 'info', size = sizes.target}) {
  if (useIsCramped()) return null;
  const circle = {width: size, height: size};
  return (
    <View aria-hidden style={[styles.circle, tints[tone], circle]}>
      <Text
        maxFontSizeMultiplier={1}
        variant={size > sizes.control ? 'title' : 'strong'}
        tone={tone}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
