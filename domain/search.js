import deburr from 'lodash/deburr.js';
import {withPlainDigits} from './digits.js';

// Accents, the vowel points of Hebrew and Arabic, and characters with no width.
const MARKS =
  /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\p{Cf}/gu;

const NOT_ASCII = /[^ -~]/;

// Not a single plain space, so that most text needs no replacing.
const ODD_SPACES = /\s{2,}|[^\S ]/g;

const withoutMarks = (value) =>
  deburr(value.normalize('NFKD').toLowerCase())
    .replace(MARKS, '')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'");

const singleSpaced = (value) => value.replace(ODD_SPACES, ' ').trim();

/** Text without case, accents or repeated spaces: what sorts, and tells two titles apart. */
export const fold = (value) =>
  singleSpaced(
    NOT_ASCII.test(value) ? withoutMarks(value) : value.toLowerCase(),
  );

// What one keyboard gives for another's letter, and Hebrew's final forms.
const VARIANTS = new Map(
  ['یي', 'ىي', 'ےي', 'کك', 'ةه', 'ہه', 'ھه', 'ەه', 'ٱا']
    .concat(['ךכ', 'םמ', 'ןנ', 'ףפ', 'ץצ'])
    .map((pair) => [...pair]),
);
const VARIANT = new RegExp(`[${[...VARIANTS.keys()].join('')}]`, 'g');
const KATAKANA = /[\u30a1-\u30f6]/g;
const TO_HIRAGANA = -0x60;

// Letters that stand for an apostrophe, Arabic's stretch and small alef, and the nukta.
const SILENT = /['`\u02b9-\u02bf\u0640]|\u0670|\u093c/g;

function inPlainLetters(value) {
  const folded = fold(value).replace(SILENT, '');
  if (!NOT_ASCII.test(folded)) return folded;
  return withPlainDigits(folded)
    .replace(VARIANT, (letter) => VARIANTS.get(letter))
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + TO_HIRAGANA),
    );
}

// Hermes is slow to try a Unicode class at every place, so plain characters are passed over first.
const NOT_PLAIN = /[^a-z0-9 %_]/gu;
const PUNCTUATION = /\p{P}/u;

const withPunctuationAs = (replacement, value) =>
  value.replace(NOT_PLAIN, (character) =>
    PUNCTUATION.test(character) ? replacement : character,
  );

/** Text as a search reads it, whatever its punctuation, digits or keyboard. */
export const searchable = (value) =>
  singleSpaced(withPunctuationAs('', inPlainLetters(value)));

/** The words of a name, in a form that another spelling of it shares. */
export const plainWords = (value) =>
  withPunctuationAs(' ', inPlainLetters(value)).split(' ').filter(Boolean);

const NUMBER = /(^|\s)([+(]*\d[\d ()./-]*)(?=[\s,]|$)/g;
const SHORTEST_PHONE = 7;
// Enough to tell a number, and past the country code or trunk prefix that it may lack.
const TELLING_DIGITS = 8;

function asOneNumber(written, space, number) {
  const digits = number.replace('(0)', '').replace(/\D/g, '');
  if (digits.length < SHORTEST_PHONE && !/^[+(]|^0\d\d/.test(number)) {
    return written;
  }
  const telling = digits.replace(/^00?(?=\d\d)/, '').slice(-TELLING_DIGITS);
  return `${space}${telling} `;
}

export const searchWords = (query) =>
  plainWords(
    inPlainLetters(query)
      .replace(/\p{Pd}/gu, '-')
      .replace(NUMBER, asOneNumber)
      .replace(/(\d)(?!%|_)\p{P}(?=\d)/gu, '$1'),
  );

// Shorter words would be found by chance, where one word ends and the next begins.
const SHORTEST_SPANNING = 4;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u2e80-\ud7af]/;

/** Whether a word is also looked for across spaces, as "vanderberg" in "van der berg". */
export const spansSpaces = (word) =>
  word.length >= SHORTEST_SPANNING || UNSPACED_SCRIPT.test(word);

/** `text` is `searchable`, and `word` one of `searchWords`. */
export const hasWord = (text, word) =>
  text.includes(word) ||
  (spansSpaces(word) && text.replaceAll(' ', '').includes(word));

export const hasEveryWord = (text, words) =>
  words.every((word) => hasWord(text, word));
