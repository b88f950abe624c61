import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';

const TABS = ['Patients', 'Consult', 'Academy', 'Me'];

export const navigationRef = createNavigationContainerRef();

function isShowing(name, params) {
  const route = navigationRef.getCurrentRoute();
  return route.name === name && isEqual(route.params, params);
}

/** Opens a tab or an inner screen from anywhere, such as a tapped notification. */
export function openScreen(name, params) {
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener('ready', () => {
      stopWaiting();
      openScreen(name, params);
    });
  } else if (TABS.includes(name)) {
    navigationRef.navigate('Tabs', {screen: name, params}, {pop: true});
  } else if (!isShowing(name, params)) {
    // Navigating would hand an open form, and what is typed in it, to another patient.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}
