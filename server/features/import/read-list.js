// From a file's bytes to profiles. It runs on a thread of its own: see read-apart.js.
import {isUtf8} from 'node:buffer';
import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {isNameField} from '#domain/import/headings.js';
import {MOST_ROWS, TOO_MANY_ROWS} from '#domain/import/limits.js';
import {readTable, tableOf} from '#domain/import/table.js';
import {ApiError, tooLarge} from '../../base/core/errors.js';
import {csvRows} from './csv.js';
import {unreadable} from './rows.js';
import {spellingsOf, UNREAD_LETTER} from './spellings.js';
import {xlsxRows} from './xlsx.js';

const ZIP_START = 'PK\x03\x04';

function textRows(bytes, encoding) {
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
  const isInDoubt =
    encoding || (text.includes(UNREAD_LETTER) && !isUtf8(bytes));
  return {
    rows: csvRows(text),
    spellings: isInDoubt ? spellingsOf(bytes) : undefined,
  };
}

const rowsOf = (bytes, {sheet, encoding}) =>
  String.fromCharCode(...bytes.subarray(0, ZIP_START.length)) === ZIP_START
    ? xlsxRows(bytes, sheet)
    : textRows(bytes, encoding);

/** `{layout, read, skipped}`. The refusals that the user can answer carry the layout too. */
export async function readList({bytes, query, today, sites}) {
  const {
    rows,
    sheet = null,
    sheets = [],
    spellings,
  } = await rowsOf(bytes, query);
  if (rows.length === 0) throw unreadable('The list is empty.');
  const table = tableOf(rows, {
    hasHeadings: query.headings,
    fields: query.columns,
  });
  if (table.body.length > MOST_ROWS) throw tooLarge(TOO_MANY_ROWS);

  const {columns, hasHeadings} = table;
  const layout = {columns, hasHeadings, sheet, sheets, spellings};
  if (spellings && !query.encoding) {
    throw new ApiError(
      422,
      'ambiguous-letters',
      'This file does not say how its letters are stored. Say which of the spellings is right.',
      layout,
    );
  }
  if (!columns.some(({field}) => isNameField(field))) {
    throw new ApiError(
      422,
      'no-name-column',
      'No column is headed “Name”, “First name” or “Last name”. Say which one holds the names.',
      layout,
    );
  }
  if (table.body.length === 0)
    throw unreadable('The list has headings, but no patients under them.');

  const {read, skipped, doubt} = readTable(table, {
    today,
    sites,
    dates: query.dates,
  });
  if (doubt && !query.dates) {
    throw new ApiError(
      422,
      'ambiguous-dates',
      `Dates such as ${doubt.cell} read both ways. Say whether they are day-first or month-first.`,
      {...layout, doubt},
    );
  }
  return {layout: {...layout, doubt}, read, skipped};
}
