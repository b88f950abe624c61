import {invalid} from '../../base/core/errors.js';

const MOBILE = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** Anyone may ask for a code, so without this a stranger could run up the operator's bill on premium or foreign numbers. */
export async function requireTextable({standIn, sms}, phone) {
  if (standIn) return;
  // The types of all numbers take memory that only a server with a gateway needs.
  const {parsePhoneNumberWithError} = await import('libphonenumber-js/max');
  const number = parsePhoneNumberWithError(phone);
  if (!MOBILE.includes(number.getType())) {
    throw invalid({
      phone: 'This is not a mobile number. Codes go only to those.',
    });
  }
  if (!sms.countries.includes(number.country)) {
    const names = new Intl.DisplayNames('en', {type: 'region'});
    const served = sms.countries.map((country) => names.of(country)).join(', ');
    throw invalid({
      phone: `This server sends codes only to numbers in: ${served}.`,
    });
  }
}
