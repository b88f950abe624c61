import {ThemeProvider} from '@rneui/themed';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {kitTheme} from './src/assets/styles/kitTheme';
import './src/assets/translations';
import {KeyboardProvider} from './src/device/keyboard';
import './src/services/endpoints';
import {DataProvider} from './src/hook/data';
import Navigation from './src/navigation';

export default function App() {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider theme={kitTheme}>
          <DataProvider>
            <Navigation />
          </DataProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
