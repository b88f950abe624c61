// A number that is only ever dialled, so a local one without a country code will do.
import {withPlainDigits} from '../digits.js';

const EXTENSION = /[\s,;(]*(?:extension|extn?\.?|x|#)[\s:=]*(\d{1,6})\)?$/i;
const STORED_EXTENSION = ' ext. ';
const LONGEST_LOCAL = 13;

const digitsIn = (text) => text.replace(/\D/g, '').length;

function holdsTwo(written) {
  const isInternational = /^\(?(\+|00)/.test(written);
  // An area code may stand before a slash, but a whole number may not.
  const whole = isInternational ? 9 : 7;
  const [first, ...rest] = written.split(
    /[/,;|&\n]|\b(?:or|and)\b|(?<=\d\W*)\+/i,
  );
  if (digitsIn(first) >= whole && digitsIn(rest.join('')) > 0) return true;
  if (/^\+?\d+$/.test(written)) return false;
  return isInternational
    ? /\d{9}\s+\d{7}/.test(written)
    : /\d{6}\s+\d{6}/.test(written) || digitsIn(written) > LONGEST_LOCAL;
}

/** `{phone}` as it is stored, such as "+12025550143 ext. 12", or `{problem}`. */
export function readPhone(typed) {
  const plain = withPlainDigits(typed).trim();
  const written = plain.replace(EXTENSION, '');
  if (holdsTwo(written)) {
    return {problem: 'This looks like two numbers. Enter only one here.'};
  }
  const number = written
    .replace(/[\s.\p{Pd}/]/gu, '')
    .replace(/^00/, '+')
    .replace(/^(\+\d+)\(0\)/, '$1')
    .replace(/[()]/g, '')
    .replace(/^00/, '+');
  if (!/^\+?\d{4,15}$/.test(number)) {
    return {problem: 'Enter a phone number in digits.'};
  }
  const extension = plain.match(EXTENSION)?.[1];
  return {phone: extension ? number + STORED_EXTENSION + extension : number};
}

/** A stored phone, with `format` applied to all but its extension. */
export function formatPhone(phone, format) {
  const [number, ...extension] = phone.split(STORED_EXTENSION);
  return [format(number), ...extension].join(STORED_EXTENSION);
}

/** On iOS and Android a comma waits for the answer, and then sends the extension. */
export const dialAddress = (phone) =>
  `tel:${phone.replace(STORED_EXTENSION, ',').replace(/[^\d+,]/g, '')}`;
