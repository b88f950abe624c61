// Where in an entry a search found its words, so that the row can show them.
import {hasWord, searchable, searchWords} from '../search.js';

const REACH = 45;
const MOST_PASSAGES = 3;
const HALF_CHARACTER = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;

export const holds = (text, word) => hasWord(searchable(text), word);

function passageAround(word, text) {
  const length = 2 * REACH + word.length;
  for (let start = 0; start < text.length; start += REACH) {
    const cut = text.slice(start, start + length).replace(HALF_CHARACTER, '');
    if (!holds(cut, word)) continue;
    const [isCutBefore, isCutAfter] = [start > 0, start + length < text.length];
    let whole = cut;
    if (isCutBefore) whole = whole.replace(/^\S{0,20}\s/, '');
    if (isCutAfter) whole = whole.replace(/\s\S{0,20}$/, '');
    // A later window holds the rest of a word that this one cuts.
    if (!holds(whole, word) && isCutAfter) continue;
    const shown = holds(whole, word) ? whole : cut;
    return `${isCutBefore ? '…' : ''}${shown.trim()}${isCutAfter ? '…' : ''}`;
  }
  return null;
}

/** `[{text, source}]`: a short passage of `texts`, which are `{text, source}`, for each word. */
export function passagesOf(texts, query) {
  const passages = [];
  for (const word of searchWords(query)) {
    if (passages.length === MOST_PASSAGES) break;
    if (passages.some(({text}) => holds(text, word))) continue;
    const found = texts.find(({text}) => text && holds(text, word));
    const text = found && passageAround(word, found.text);
    if (text) passages.push({text, source: found.source});
  }
  return passages;
}
