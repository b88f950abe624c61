import {ThemeProvider} from '@rneui/themed';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {kitTheme} from './src/assets/styles/kitTheme';
import {TranslationProvider} from './src/hook/useTranslation';
import {KeyboardProvider} from './src/device/keyboard';
import './src/services/endpoints';
import {DataProvider} from './src/hook/data';
import Navigation from './src/navigation';

export default function App() {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider theme={kitTheme}>
          <TranslationProvider>
            <DataProvider>
              <Navigation />
            </DataProvider>
          </TranslationProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
