import deburr from 'lodash/deburr.js';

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

/** Text as search compares it: without case, accents or repeated spaces. */
export const fold = (value) =>
  (NOT_ASCII.test(value) ? withoutMarks(value) : value.toLowerCase())
    .replace(ODD_SPACES, ' ')
    .trim();

export const searchWords = (query) => fold(query).split(' ').filter(Boolean);

/** Whether folded text holds every word, in any order. */
export const hasEveryWord = (folded, words) =>
  words.every((word) => folded.includes(word));
