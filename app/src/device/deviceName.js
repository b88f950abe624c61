import upperFirst from 'lodash/upperFirst';
import {Platform} from 'react-native';

/** How this device is listed among the account's others. */
export function deviceName() {
  const {Manufacturer, Model} = Platform.constants;
  return `${upperFirst(Manufacturer)} ${Model}`;
}
