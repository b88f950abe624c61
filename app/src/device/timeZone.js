import {getTimeZone} from 'react-native-localize';
import {isTimeZone} from '#domain/calendar.js';

/** Asked afresh each time, because Date keeps the old zone after travel. */
export function deviceTimeZone() {
  const zone = getTimeZone();
  return isTimeZone(zone) ? zone : 'UTC';
}
