import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {colors, layout} from '../assets/styles';
import {DETACHES_COVERED_SCREENS} from '../device/coveredScreens';
import {navigationRef} from '../utils/navigationRef';
import screenLayout from './screenLayout';

const {Navigator, Screen} = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.white,
  },
};
const OPTIONS = {
  headerShown: false,
  headerMode: 'float',
  cardStyle: layout.fill,
};
const NO_PAGE_TITLE = {enabled: false};

export default function Stack({screens, initialState, children}) {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={NO_PAGE_TITLE}
      initialState={initialState}
    >
      <Navigator
        detachInactiveScreens={DETACHES_COVERED_SCREENS}
        screenOptions={OPTIONS}
        screenLayout={screenLayout}
      >
        {screens.map((screen) => (
          <Screen key={screen.name} {...screen} />
        ))}
      </Navigator>
      {children}
    </NavigationContainer>
  );
}
