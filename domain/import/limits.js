export const MOST_ROWS = 5000;
export const MOST_COLUMNS = 200;
export const MOST_BYTES = 5 * 1024 * 1024;

/** The headings are looked for among this many rows that hold anything. */
export const TITLE_ROWS = 20;

export const TOO_LARGE =
  'A list may be at most 5 MB. Split it, or remove the columns that you do not need.';
export const TOO_MANY_ROWS =
  'A list may have at most 5,000 rows. Split it into several files.';
