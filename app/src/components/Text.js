import {Text as NativeText, StyleSheet} from 'react-native';
import mapValues from 'lodash/mapValues';
import {tones, type} from '../assets/styles';

const LARGEST_SCALE = 2;

/** `heading` is a level: it makes the text a heading for screen readers. */
export default function Text({
  variant = 'body',
  tone = 'default',
  center,
  heading,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE}
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...props}
      style={[variants[variant], inks[tone], center && styles.center, style]}
    />
  );
}

const variants = StyleSheet.create(type);
const inks = StyleSheet.create(mapValues(tones, ({ink}) => ({color: ink})));
const styles = StyleSheet.create({center: {textAlign: 'center'}});
