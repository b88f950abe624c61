import {BackHandler} from 'react-native';

/** Takes over Android's back button, or a browser's Escape key, until the result is called. */
export function onBackButton(handler) {
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => back.remove();
}
