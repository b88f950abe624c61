import mapValues from 'lodash/mapValues';
import {StyleSheet} from 'react-native';
import {colors, radius, sizes, space, tones, type} from './tokens';

/** By tone: the colour of text, and of the ground behind it. */
export const inks = StyleSheet.create(
  mapValues(tones, ({ink}) => ({color: ink})),
);
export const tints = StyleSheet.create(
  mapValues(tones, ({tint}) => ({backgroundColor: tint})),
);
export const fills = StyleSheet.create(
  mapValues(tones, ({ink}) => ({backgroundColor: ink})),
);

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  start: {alignSelf: 'flex-start'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  padded: {padding: space.md},
  gutters: {paddingHorizontal: space.md},
  tight: {gap: space.xs},
  stack: {gap: space.sm},
  loose: {gap: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  columns: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  button: {
    minHeight: sizes.control,
    paddingVertical: space.xs,
    paddingHorizontal: space.inset,
    gap: space.xs + space.hair,
  },
  onBlue: {backgroundColor: colors.primary},
  pressed: {opacity: 0.6},
});

export const inputs = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: sizes.rule,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.white,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 ${sizes.rule}px ${colors.primary}`,
  },
  invalid: {borderColor: colors.red},
  focusedInvalid: {boxShadow: `0 0 0 ${sizes.rule}px ${colors.red}`},
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: space.sm,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
  },
  bare: {borderWidth: 0, backgroundColor: colors.clear},
});
