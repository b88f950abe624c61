import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import uniq from 'lodash/uniq.js';
import {CODE_PAGES} from '#domain/import/encodings.js';

export const UNREAD_LETTER = '\ufffd';

const ENOUGH_BYTES = 2000;
const SAMPLE_WORDS = 3;
const LONGEST_WORD = 20;

/** `{encoding, sample}`: the file's first words with other letters than A to Z, as each code page has them. */
export function spellingsOf(bytes) {
  const at = bytes.findIndex((byte) => byte > 0x7f);
  const part = bytes.subarray(
    Math.max(0, at - LONGEST_WORD),
    at + ENOUGH_BYTES,
  );
  const spellings = CODE_PAGES.map((encoding) => {
    const words = legacyHookDecode(part, encoding)
      .split(/[\s,;|"]/)
      .filter((word) => /\P{ASCII}/u.test(word))
      .map((word) => word.slice(0, LONGEST_WORD));
    return {encoding, sample: uniq(words).slice(0, SAMPLE_WORDS).join(', ')};
  });
  // The first always stays, so that there is something to choose.
  return spellings.filter(
    ({sample}, index) => index === 0 || !sample.includes(UNREAD_LETTER),
  );
}
