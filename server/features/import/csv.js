import {CsvError, parse} from 'csv-parse/sync';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import {usualHeadingsIn} from '#domain/import/headings.js';
import {TITLE_ROWS} from '#domain/import/limits.js';
import {Rows, unreadable} from './rows.js';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 50_000;

const OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

const rowAt = (place) => place.records + place.empty_lines;

/** The separator that shows the most headings, and failing that the most rows of one width. */
function separatorOf(text) {
  return maxBy(SEPARATORS, (delimiter) => {
    const rows = parse(text.slice(0, SAMPLE_LENGTH), {
      ...OPTIONS,
      delimiter,
      skip_records_with_empty_values: true,
      skip_records_with_error: true,
      to: TITLE_ROWS,
    }).map((cells) => ({cells: cells.map((cell) => cell.trim())}));
    const {count = 0, at} = usualHeadingsIn(rows) ?? {};
    // Under one heading, a comma is part of a name.
    if (count && rows[at].cells.length === 1) return count;
    const widths = countBy(
      rows.filter(({cells}) => cells.length > 1),
      'cells.length',
    );
    return count + Math.max(0, ...Object.values(widths)) / (TITLE_ROWS + 1);
  });
}

/** More cells than headings mean a separator that was not quoted, and so shifted cells. */
function markOverlong(rows, widths) {
  const headed = widths.get(rows[usualHeadingsIn(rows)?.at]);
  // Some programs end every row but the headings with a separator.
  const counts = countBy(rows, (row) => widths.get(row));
  const usual = Number(maxBy(Object.keys(counts), (width) => counts[width]));
  return rows.map((row) => ({
    ...row,
    isOverlong:
      row.cells.length > headed || widths.get(row) > Math.max(headed, usual),
  }));
}

/** The rows of CSV or pasted text, numbered as a spreadsheet would show them. */
export function csvRows(text) {
  if (text.includes('\0')) {
    throw unreadable(
      'This is not a text file. In your spreadsheet, save it as “Excel workbook (.xlsx)” or “CSV UTF-8”.',
    );
  }
  const rows = new Rows();
  const widths = new Map();
  try {
    parse(text, {
      ...OPTIONS,
      delimiter: separatorOf(text),
      on_record(cells, place) {
        widths.set(rows.add(rowAt(place), cells), cells.length);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(
      `Row ${rowAt(error) + 1} has a quotation mark that is not closed.`,
    );
  }
  return markOverlong(rows.all, widths);
}
