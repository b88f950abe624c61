import {createNavigationContainerRef} from '@react-navigation/native';

const TABS = ['Patients', 'Consult', 'Academy', 'Me'];

export const navigationRef = createNavigationContainerRef();

/** Opens a tab or an inner screen from anywhere, such as a tapped notification. */
export function openScreen(name, params) {
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener('ready', () => {
      stopWaiting();
      openScreen(name, params);
    });
  } else if (TABS.includes(name)) {
    navigationRef.navigate('Tabs', {screen: name, params}, {pop: true});
  } else {
    navigationRef.navigate(name, params);
  }
}
