import {useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';
import {colors, fonts, sizes, space, type} from '../../assets/styles';
import Tappable from '../Tappable';

// Beyond this the labels would crowd out the plot. The words beside a chart keep growing.
const LARGEST_SCALE = 1.4;

const stroked = (stroke, strokeWidth) => ({fill: 'none', stroke, strokeWidth});

/** How each role of a domain/progress layout is painted. */
export const PAINTS = {
  pause: {fill: colors.amberTint},
  grid: stroked(colors.band, sizes.rule),
  open: {fill: colors.rule},
  done: {fill: colors.primary},
  extra: {fill: colors.green},
  minutes: {fill: colors.lightBlue},
  planChange: {...stroked(colors.muted, sizes.rule), strokeDasharray: '3 3'},
  line: {...stroked(colors.navy, sizes.stroke), strokeLinejoin: 'round'},
  point: {fill: colors.navy},
  leftLine: {
    ...stroked(colors.lightBlue, sizes.stroke),
    strokeLinejoin: 'round',
  },
  leftPoint: {fill: colors.lightBlue},
  target: {...stroked(colors.green, sizes.stroke), strokeDasharray: '6 4'},
  flag: {fill: colors.red},
};

const LETTERING = {
  title: {fill: colors.text, fontFamily: fonts.bold},
  axis: {fill: colors.muted, fontFamily: fonts.regular},
};

/** Draws `layOut({width, fontSize})` at the width that it is given. */
export default function ChartCanvas({layOut, label, hint, onPressAt}) {
  const screen = useWindowDimensions();
  // The page's usual width, so that the first frame is already drawn.
  const [width, setWidth] = useState(screen.width - 2 * space.md);
  const fontSize =
    type.tiny.fontSize * Math.min(screen.fontScale, LARGEST_SCALE);
  const chart = useMemo(
    () => layOut({width, fontSize}),
    [layOut, width, fontSize],
  );

  return (
    <View
      {...(!onPressAt && {accessible: true, role: 'img', 'aria-label': label})}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg aria-hidden width={width} height={chart.height}>
        {chart.paths.map(({role, d}) => (
          <Path key={role} d={d} {...PAINTS[role]} />
        ))}
        {chart.labels.map(({role, text, x, y, anchor}, index) => (
          <Text
            key={index}
            {...{x, y, fontSize}}
            textAnchor={anchor}
            {...LETTERING[role]}
          >
            {text}
          </Text>
        ))}
      </Svg>
      {onPressAt && (
        <Tappable
          label={label}
          accessibilityHint={hint}
          style={StyleSheet.absoluteFill}
          pressedStyle={styles.pressed}
          // A key or a screen reader has no position, and gets the right-hand end.
          onPress={({nativeEvent: {locationX, offsetX}}) =>
            onPressAt(chart, locationX ?? offsetX ?? width)
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: {backgroundColor: colors.white, opacity: 0.4},
});
