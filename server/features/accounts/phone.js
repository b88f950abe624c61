import {createRequire} from 'node:module';
import {withPlainDigits} from '#domain/digits.js';
import {invalid} from '../../base/core/errors.js';

const require = createRequire(import.meta.url);

/** A number as people type it, in the international form that is stored. */
export function internationalNumber(typed, country) {
  const plain = withPlainDigits(typed)
    .replace(/[\s()\p{Cf}]/gu, '')
    .replace(/^00/, '+');
  // Its hundred modules would slow every start.
  const parsePhoneNumber = require('libphonenumber-js');
  const number = parsePhoneNumber(plain, {
    defaultCountry: country,
    extract: false,
  });
  if (number?.isPossible()) return number.number;
  throw invalid({
    phone:
      'Enter the whole number with its country code, such as +44 7700 900123.',
  });
}

export const phoneOf = ({body, settings}) =>
  internationalNumber(body.phone, settings.phoneCountry);
