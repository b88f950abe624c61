import {Platform} from 'react-native';

/** How this device is listed among the account's others. */
export function deviceName() {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.constants.Model;
}
