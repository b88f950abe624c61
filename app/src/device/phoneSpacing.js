import {getCountry} from 'react-native-localize';
import {formatPhone} from '#domain/patients/phone.js';
import {loadPhoneLibrary} from './phoneLibrary';

let library;

/** Until it has worked, as it may not in a browser that is offline, numbers stay unspaced. */
export async function loadPhoneSpacing() {
  library ??= await loadPhoneLibrary().catch(() => undefined);
}

/** A number without a country code is spaced as the device's country would. */
export const spacedPhone = (phone) =>
  phone && library
    ? formatPhone(phone, (number) =>
        library.formatIncompletePhoneNumber(number, getCountry()),
      )
    : phone;
