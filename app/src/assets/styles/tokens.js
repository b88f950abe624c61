export const colors = {
  primary: '#0077C8',
  selected: '#0065BF',
  lightBlue: '#3392D3',
  navy: '#06038D',
  red: '#E5231E',
  green: '#007A31',
  amber: '#8A5300',
  // The flag red is too light for text on anything but white.
  redText: '#C4160F',
  text: '#333333',
  muted: '#575757',
  placeholder: '#6B6F71',
  white: '#FFFFFF',
  black: '#000000',
  surface: '#F2F4F4',
  band: '#E9EAF2',
  rule: '#CDD2D4',
  outline: '#858585',
  blueTint: '#E3F1FB',
  redTint: '#FDECEB',
  greenTint: '#E4F4EA',
  amberTint: '#FFF3DC',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
};

/** What a `tone` prop means: `ink` is readable on white, on grey and on its own `tint`. */
export const tones = {
  default: {ink: colors.text, tint: colors.surface},
  muted: {ink: colors.muted, tint: colors.band},
  info: {ink: colors.selected, tint: colors.blueTint},
  success: {ink: colors.green, tint: colors.greenTint},
  warning: {ink: colors.amber, tint: colors.amberTint},
  danger: {ink: colors.redText, tint: colors.redTint},
  inverse: {ink: colors.white, tint: colors.selected},
};

export const space = {hair: 2, xs: 5, sm: 10, inset: 15, md: 20, lg: 30};

export const radius = {input: 5, button: 8, card: 10, bubble: 15, pill: 999};

export const sizes = {
  rule: 1,
  stroke: 2,
  dot: 10,
  iconSmall: 18,
  icon: 24,
  tabIcon: 26,
  iconLarge: 44,
  target: 44,
  control: 48,
  row: 56,
  dateBlock: 64,
  thumbnail: 96,
  ring: 120,
  dialog: 420,
};

// Each weight is its own family: Android and iOS then find the same file by name.
export const fonts = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  bold: 'IBMPlexSans-SemiBold',
  icons: 'MaterialDesignIcons',
};

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const type = {
  display: face(fonts.bold, 40, 48),
  title: face(fonts.bold, 24, 30),
  heading: face(fonts.bold, 20, 26),
  subheading: face(fonts.bold, 18, 24),
  strong: face(fonts.bold, 16, 22),
  body: face(fonts.regular, 16, 22),
  label: face(fonts.medium, 14, 20),
  caption: face(fonts.regular, 14, 20),
  tiny: face(fonts.medium, 12, 16),
};
