// The pieces from which every form and route builds its schema.
import {z} from 'zod';
import {isTimeZone} from './calendar.js';
import {withPlainDigits} from './digits.js';

export const LONGEST_TEXT = 20_000;
const LONGEST_LINE = 200;
const EARLIEST_YEAR = '1900';
const LATEST_YEAR = '2200';

const missingOr = (message) => ({
  error: ({input}) =>
    input === undefined || input === null || input === ''
      ? 'This is required.'
      : message,
});

// With the u flag, the surrogate range matches only halves that have lost their pair.
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Free text, trimmed. It may be empty. */
export const text = (longest = LONGEST_TEXT) =>
  z
    .string(missingOr('Enter text.'))
    .trim()
    .max(longest, `Use at most ${longest} characters.`)
    .refine((value) => !value.includes('\0'), 'Remove the NUL character.')
    .refine(
      (value) => !LONE_SURROGATE.test(value),
      'Remove the broken character.',
    );

const INVISIBLE = /^[\s\p{Cf}]+$/u;

/** Text that must not be blank, such as a name or a title. */
export const requiredText = (longest = LONGEST_LINE) =>
  text(longest)
    .min(1, 'This is required.')
    .refine((value) => !INVISIBLE.test(value), 'This is required.');

export const uuid = z.uuid(missingOr('Use a UUID.'));

/** The id of a record that exists already. */
export const reference = requiredText(64);

const isInEra = (value) => value >= EARLIEST_YEAR && value < LATEST_YEAR;
const OUT_OF_ERA = `Use a year from ${EARLIEST_YEAR} to ${LATEST_YEAR - 1}.`;

export const calendarDate = z.iso
  .date({...missingOr('Enter a real date, as YYYY-MM-DD.'), abort: true})
  .refine(isInEra, OUT_OF_ERA);

/** Takes any offset and gives UTC with milliseconds, the form that is stored. */
export const instant = z.iso
  .datetime({
    ...missingOr('Enter a date and time with a zone, as 2027-01-10T09:00:00Z.'),
    offset: true,
    abort: true,
  })
  .refine(isInEra, OUT_OF_ERA)
  .transform((value) => new Date(value).toISOString());

export const timeOfDay = z
  .string(missingOr('Enter a time as HH:mm.'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:mm.');

export const timeZone = z
  .string(missingOr('Enter a time zone.'))
  .refine(isTimeZone, 'Use an IANA time zone, such as Europe/Berlin.');

export const oneOf = (choices) =>
  z.enum(choices, missingOr(`Choose one of: ${choices.join(', ')}.`));

export const yesOrNo = z.boolean(missingOr('Use true or false.'));

/** A blank or null value gives null; a missing one stays missing. */
export const optional = (schema) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && !value.trim() ? null : value),
      schema.nullable(),
    )
    .optional();

const MAYBE_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const IN_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,'’ \u066c]\d{3})+([.,]\d+)?$/;

/** Why a mark in `typed` cannot be read as the decimal one, if it cannot. */
function thousandsProblem(typed, isPointUnclear) {
  const mark = typed.match(MAYBE_THOUSANDS)?.[1];
  if (!mark) {
    return IN_THOUSANDS.test(typed) && 'Leave out the marks between thousands.';
  }
  const whole = typed.replace(mark, '');
  if (mark === '.' && !isPointUnclear(Number(whole))) return false;
  const short = String(Number(typed.replace(',', '.')));
  const fraction = MAYBE_THOUSANDS.test(short)
    ? 'add or drop a decimal'
    : short;
  return `${typed} could be thousands or a decimal. Write ${whole}, or ${fraction}.`;
}

const typedNumberReader = (isPointUnclear) => (value, context) => {
  if (typeof value !== 'string') return value;
  const typed = withPlainDigits(value)
    .trim()
    .replace(/^[−–]/, '-')
    .replace('\u060c', ',');
  const message = thousandsProblem(typed, isPointUnclear);
  if (message) context.addIssue({code: 'custom', message});
  const plain = typed.replace(/[,\u066b]/, '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : typed;
};

// From here on, a bound guards the storage and tells the user nothing.
const UNTOLD_BOUND = 1_000_000;

function rangeWords(min, max, kind) {
  if (max < UNTOLD_BOUND) return `Enter a ${kind} from ${min} to ${max}.`;
  const floor = min > -UNTOLD_BOUND ? `, from ${min} up` : '';
  return `Enter a ${kind} of ordinary size${floor}.`;
}

function typedNumber(min, max, kind, step, {hasThreeDecimals} = {}) {
  const message = rangeWords(min, max, kind);
  const isInRange = (value) => value >= min && value <= max;
  return z.preprocess(
    typedNumberReader((thousands) => !hasThreeDecimals && isInRange(thousands)),
    z
      .number(missingOr(message))
      .refine((value) => isInRange(value) && step(value), message)
      .meta({minimum: min, maximum: max}),
  );
}

/**
 * Numbers also arrive as typed: with a decimal comma, or in any script's digits. "25.000" is
 * refused where 25000 would do as well, unless the field always `hasThreeDecimals`.
 */
export const decimal = (min, max, options) =>
  typedNumber(min, max, 'number', Number.isFinite, options);

export const wholeNumber = (min, max) =>
  typedNumber(min, max, 'whole number', Number.isInteger);

export const painScore = wholeNumber(0, 10);

/** Minor units of the server's currency. */
export const money = wholeNumber(0, 1_000_000_000);

export const weekdays = z
  .array(wholeNumber(1, 7), missingOr('Choose days of the week.'))
  .max(7, 'Choose each day once.')
  .transform((days) => [...new Set(days)].sort());

const NOT_HTTPS = 'Use an address that starts with https.';
const HTTPS_AND_HOST = /^https:\/\/[^\s/?#:.][^\s/?#]*([/?#]|$)/i;

// React Native's URL takes any text and keeps its case, so the pattern does the checking there.
export const httpsAddress = text(2000).pipe(
  z
    .url({protocol: /^https$/i, error: NOT_HTTPS, abort: true})
    .refine((address) => HTTPS_AND_HOST.test(address), NOT_HTTPS),
);

export const uploadedFile = z
  .string(missingOr('Upload a file first.'))
  .regex(/^\/api\/files\/[0-9a-f-]{36}$/, 'Upload a file first.');

export const FIELDS_OF_PRACTICE = [
  'sports',
  'post-surgical',
  'neuro',
  'paediatric',
  'postpartum',
  'other',
];

/** Maps each dotted path, such as `items.0.freqHz`, to its first sentence. */
export function fieldErrors(error) {
  const fields = {};
  for (const {path, message} of error.issues) {
    fields[path.join('.')] ??= message;
  }
  return fields;
}
