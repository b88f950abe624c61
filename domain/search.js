import deburr from 'lodash/deburr.js';

/** Text as search compares it: without case, accents or repeated spaces. */
export const fold = (value) =>
  deburr(value.normalize('NFKD').toLowerCase())
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

export const searchWords = (query) => fold(query).split(' ').filter(Boolean);

/** Whether folded text holds every word, in any order. */
export const hasEveryWord = (folded, words) =>
  words.every((word) => folded.includes(word));
