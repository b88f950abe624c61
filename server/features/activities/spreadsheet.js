import {stringify} from 'csv-stringify/sync';

// Where the separator is a semicolon, a spreadsheet starts a cell there even inside quotes.
const BEFORE_FORMULA = /(?<=[;\t\r\n])(?="*[=+\-@＝＋－＠])/g;

/** CSV whose text no spreadsheet runs as a formula. `columns` maps keys to headings. */
export const csvOf = (rows, columns) =>
  stringify(rows, {
    columns,
    header: true,
    // Without the mark, Excel reads the file in the computer's old code page.
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: {
      boolean: (value) => (value ? 'yes' : 'no'),
      string: (text) => text.replace(BEFORE_FORMULA, ' '),
    },
  });

export function sendCsv({reply}, name, csv) {
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`);
  return csv;
}
