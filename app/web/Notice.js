import {ThemeProvider} from '@rneui/themed';
import {View} from 'react-native';
import {displayName} from '../app.json';
import {colors, layout} from '../src/assets/styles';
import {kitTheme} from '../src/assets/styles/kitTheme';
import EmptyState from '../src/components/EmptyState';
import Text from '../src/components/Text';

const PAGE = [layout.fill, {backgroundColor: colors.white}];

/** A whole page in place of the app. It takes the props of an EmptyState. */
export default function Notice(props) {
  return (
    <ThemeProvider theme={kitTheme}>
      <View style={PAGE}>
        <Text center heading={1} variant="title" style={layout.padded}>
          {displayName}
        </Text>
        <EmptyState {...props} />
      </View>
    </ThemeProvider>
  );
}
