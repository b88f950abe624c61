import {ThemeProvider} from '@rneui/themed';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {kitTheme} from './src/assets/styles/kitTheme';
import './src/assets/translations';
import {DataProvider} from './src/hook/data';
import useDeviceZone from './src/hook/useDeviceZone';
import Navigation from './src/navigation';

export default function App() {
  useDeviceZone();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={kitTheme}>
            <DataProvider>
              <Navigation />
            </DataProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
