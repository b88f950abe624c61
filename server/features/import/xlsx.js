import {Unzip, UnzipInflate, unzipSync} from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import {ApiError, tooLarge} from '../../base/core/errors.js';
import {usualHeadingsIn} from '#domain/import/headings.js';
import {TITLE_ROWS} from '#domain/import/limits.js';
import {Rows, unreadable} from './rows.js';

const MOST_UNPACKED_BYTES = 40 * 1024 * 1024;
const PACKED_STEP = 4096;

export const unpacksTooFar = () =>
  tooLarge(
    'This workbook is too large once unpacked. Copy the patient list into a new one, or save it as CSV.',
  );

function counter() {
  let total = 0;
  return (bytes) => {
    total += bytes;
    if (total > MOST_UNPACKED_BYTES) throw unpacksTooFar();
  };
}

/** Checks the sizes that the archive declares, and then the real ones, keeping nothing. */
function refuseHugeContent(bytes) {
  const countDeclared = counter();
  unzipSync(bytes, {filter: ({originalSize}) => countDeclared(originalSize)});

  const countReal = counter();
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      countReal(chunk.length);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PACKED_STEP) {
    archive.push(bytes.subarray(at, at + PACKED_STEP));
  }
}

// A date cell comes as that day's midnight in UTC.
const textOf = (cell) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

function rowsOf(data) {
  const rows = new Rows();
  data.forEach((cells, index) => rows.add(index + 1, cells.map(textOf)));
  return rows.all;
}

async function sheetsOf(bytes) {
  try {
    refuseHugeContent(bytes);
    const sheets = await readWorkbook(new Blob([bytes]));
    return sheets.filter(({data}) => data.length > 0);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw unreadable(
      'This is not a whole xlsx workbook. Save it again as “Excel workbook (.xlsx)” or “CSV UTF-8”.',
    );
  }
}

const hasHeadings = ({data}) =>
  usualHeadingsIn(
    data
      .filter((cells) => cells.some(Boolean))
      .slice(0, TITLE_ROWS)
      .map((cells) => ({cells: cells.map(textOf)})),
  );

/** `{rows, sheet, sheets}` of the sheet that is `wanted`, or else of the first with usual headings. */
export async function xlsxRows(bytes, wanted) {
  const sheets = await sheetsOf(bytes);
  const chosen = wanted
    ? sheets.find(({sheet}) => sheet === wanted)
    : (sheets.find(hasHeadings) ?? sheets[0]);
  if (wanted && !chosen) throw unreadable('The workbook has no such sheet.');
  return {
    rows: rowsOf(chosen?.data ?? []),
    sheet: chosen?.sheet,
    sheets: sheets.map(({sheet}) => sheet),
  };
}
