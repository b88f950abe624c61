import {createTheme} from '@rneui/themed';
import {layout} from './layout';
import {colors, radius} from './tokens';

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
      buttonStyle: layout.button,
    },
  },
});
