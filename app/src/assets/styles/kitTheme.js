import {createTheme} from '@rneui/themed';
import {colors, radius, sizes, space} from './tokens';

export const kitTheme = createTheme({
  mode: 'light',
  lightColors: {
    primary: colors.primary,
    secondary: colors.navy,
    success: colors.green,
    error: colors.red,
    divider: colors.rule,
    disabled: colors.band,
  },
  components: {
    Button: {
      radius: radius.button,
      buttonStyle: {
        minHeight: sizes.control,
        paddingVertical: space.xs,
        paddingHorizontal: space.inset,
        gap: space.xs + space.hair,
      },
    },
  },
});
