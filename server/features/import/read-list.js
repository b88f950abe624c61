// From a file's bytes to profiles. It runs on a thread of its own: see read-apart.js.
import {isNameField} from '#domain/import/headings.js';
import {MOST_ROWS, TOO_MANY_ROWS} from '#domain/import/limits.js';
import {readTable, tableOf} from '#domain/import/table.js';
import {ApiError, tooLarge} from '../../base/core/errors.js';
import {csvRows, textOf} from './csv.js';
import {unreadable} from './rows.js';
import {xlsxRows} from './xlsx.js';

const ZIP_START = 'PK\x03\x04';

const rowsOf = (bytes, sheet) =>
  String.fromCharCode(...bytes.subarray(0, ZIP_START.length)) === ZIP_START
    ? xlsxRows(bytes, sheet)
    : {rows: csvRows(textOf(bytes))};

/** `{layout, read, skipped}`. The two refusals that the user can answer carry the layout too. */
export async function readList({bytes, query, today, sites}) {
  const {rows, sheet = null, sheets = []} = await rowsOf(bytes, query.sheet);
  if (rows.length === 0) throw unreadable('The list is empty.');
  const table = tableOf(rows, {
    hasHeadings: query.headings,
    fields: query.columns,
  });
  if (table.body.length > MOST_ROWS) throw tooLarge(TOO_MANY_ROWS);

  const {columns, hasHeadings} = table;
  const layout = {columns, hasHeadings, sheet, sheets};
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
