import {Avatar as KitAvatar} from '@rneui/base';
import {StyleSheet} from 'react-native';
import {sizes, tints} from '../assets/styles';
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
  return (
    <KitAvatar
      aria-hidden
      rounded
      size={size}
      containerStyle={[styles.circle, tints[tone]]}
    >
      <Text
        maxFontSizeMultiplier={1}
        variant={size > sizes.control ? 'title' : 'strong'}
        tone={tone}
      >
        {initialsOf(name)}
      </Text>
    </KitAvatar>
  );
}

const styles = StyleSheet.create({circle: {alignItems: 'center'}});
