import {memo, useContext} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {inks, type} from '../assets/styles';
import {LargestScale, PAGE_SCALE} from './BarText';

/** `heading` is a level, for screen readers. `dataSet` tells browser tests how far the text may grow. */
function Text({
  variant = 'body',
  tone = 'default',
  center,
  heading,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const usualScale = useContext(LargestScale);
  const largestScale = maxFontSizeMultiplier ?? usualScale;
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale}
      {...(largestScale < PAGE_SCALE && {dataSet: {largestScale}})}
      {...(heading && {role: 'heading', 'aria-level': heading})}
      // Unlike View, the native Text does not read aria-live.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
      style={[variants[variant], inks[tone], center && styles.center, style]}
    />
  );
}

export default memo(Text);

// A name in a right-to-left script lines up with the rest of its row.
const aligned = {textAlign: 'left'};
const variants = StyleSheet.create({
  ...type,
  strong: {...type.strong, ...aligned},
  subheading: {...type.subheading, ...aligned},
});
const styles = StyleSheet.create({center: {textAlign: 'center'}});
