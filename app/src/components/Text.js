import {Text as NativeText, StyleSheet} from 'react-native';
import mapValues from 'lodash/mapValues';
import {tones, type} from '../assets/styles';

const LARGEST_SCALE = 2;

/** `heading` is a level, for screen readers. `dataSet` tells browser tests how far the text may grow. */
export default function Text({
  variant = 'body',
  tone = 'default',
  center,
  heading,
  maxFontSizeMultiplier: largestScale = LARGEST_SCALE,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale}
      {...(largestScale < LARGEST_SCALE && {dataSet: {largestScale}})}
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...props}
      style={[variants[variant], inks[tone], center && styles.center, style]}
    />
  );
}

const variants = StyleSheet.create(type);
const inks = StyleSheet.create(mapValues(tones, ({ink}) => ({color: ink})));
const styles = StyleSheet.create({center: {textAlign: 'center'}});
