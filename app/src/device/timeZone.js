import {getTimeZone} from 'react-native-localize';
import {isTimeZone} from '#domain/calendar.js';

/** Asked of the system each time, since Hermes's Date can keep the old zone after travel. */
export function deviceTimeZone() {
  const zone = getTimeZone();
  return isTimeZone(zone) ? zone : 'UTC';
}
