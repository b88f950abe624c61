import {
  MOST_COLUMNS,
  MOST_ROWS,
  TITLE_ROWS,
  TOO_MANY_ROWS,
} from '#domain/import/limits.js';
import {invalid, tooLarge} from '../../base/core/errors.js';

export const unreadable = (sentence) => invalid({file: sentence}, sentence);

// Exports wrap a cell as ="0123" or '+44…, so that a spreadsheet takes it as text.
const tidy = (cell) =>
  cell
    .replace(/\r\n?/g, '\n')
    .replace(/[\ufeff\u200b]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[+=@\d-])/, '');

/** Collects the rows that hold anything, as `{row, cells}`, and stops at the limits. */
export class Rows {
  all = [];

  add(row, texts) {
    const cells = texts
      .slice(0, texts.findLastIndex((text) => text.trim()) + 1)
      .map(tidy);
    if (!cells.some(Boolean)) return null;
    if (cells.length > MOST_COLUMNS) {
      throw tooLarge(`A list may have at most ${MOST_COLUMNS} columns.`);
    }
    if (this.all.length >= MOST_ROWS + TITLE_ROWS)
      throw tooLarge(TOO_MANY_ROWS);
    this.all.push({row, cells});
    return this.all.at(-1);
  }
}
