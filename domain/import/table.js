// A table's rows as profiles, with the rows that cannot be read and why.
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import truncate from 'lodash/truncate.js';
import {dateColumn} from './dates.js';
import {knownHeading, layoutOf} from './headings.js';
import {DATE_FIELDS, isEmptyCell, profileOf} from './profile.js';

const short = (text) => truncate(text, {length: 60, omission: '…'});

/** `{hasHeadings, columns, body}`. `fields`, one for each column, overrules the matching. */
export function tableOf(rows, {hasHeadings, fields} = {}) {
  const {headings, body, ...layout} = layoutOf(rows, hasHeadings);
  const width = Math.max(
    headings.length,
    ...body.map(({cells}) => cells.length),
  );
  const columns = times(width, (index) => ({
    heading: short(headings[index] ?? ''),
    example: short(body.find(({cells}) => cells[index])?.cells[index] ?? ''),
    field: (fields ?? layout.fields)[index] ?? null,
  }));
  return {
    hasHeadings: layout.hasHeadings,
    columns,
    // A report repeats its headings on each page.
    body: body.filter(({cells}) => !isEqual(cells, headings)),
  };
}

/** The columns that are read, the preferred of each field first. */
function readersOf({columns, body}, {today, dates}) {
  const readers = columns.flatMap(({heading, field}, index) => {
    if (!field) return [];
    const known = knownHeading(heading);
    const isUsual = known?.field === field;
    const reader = {index, heading, field, rank: isUsual ? known.rank : -1};
    reader.isPlainNote = isUsual && !/name/i.test(heading);
    if (DATE_FIELDS.includes(field)) {
      const latestYear =
        Number(today.slice(0, 4)) + (field === 'birthDate' ? 0 : 1);
      const cells = body.map((each) => each.cells[index] ?? '');
      reader.dates = dateColumn(cells, latestYear, dates);
    }
    return [reader];
  });
  return sortBy(readers, 'rank');
}

// Google Contacts joins a contact's numbers like this.
const valuesIn = (cell = '') => cell.split(':::').map((value) => value.trim());

const cellsOf = (cells, readers) =>
  readers.flatMap(({index, dates, ...column}) =>
    (dates ? [cells[index]] : valuesIn(cells[index]))
      .filter((text) => !isEmptyCell(text, column.field))
      .map((text) => ({...column, text, date: dates?.read(text)})),
  );

const SHIFTED =
  'The row has more cells than there are headings. A separator inside a cell needs quotes around it.';

/**
 * `{read, skipped, doubt}`. `read` is `[{row, profile}]`, and `doubt` a date whose reading
 * depends on `options.dates`, if there is one.
 */
export function readTable(table, options) {
  const readers = readersOf(table, options);
  const read = [];
  const skipped = [];
  for (const {row, cells, isOverlong} of table.body) {
    const {
      profile,
      name = profile.name,
      problem,
      cell,
    } = profileOf(cellsOf(cells, readers), options);
    if (profile && !isOverlong) {
      read.push({row, profile});
      continue;
    }
    const where = cell
      ? `${cell.heading} “${short(cell.text)}”: `.trimStart()
      : '';
    const message = isOverlong ? SHIFTED : where + problem;
    skipped.push({row, name: short(name), reason: 'invalid', message});
  }
  const doubted = readers.find(({dates}) => dates?.doubt);
  return {
    read,
    skipped,
    doubt: doubted ? {heading: doubted.heading, ...doubted.dates.doubt} : null,
  };
}
