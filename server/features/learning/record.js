import omit from 'lodash/omit.js';
import {z} from 'zod';
import {dateIn} from '#domain/calendar.js';
import {
  targetIn,
  totalsOf,
  wholeYear,
  yearOf,
} from '#domain/learning/record.js';
import {exportQuery, periodQuery} from '#domain/learning/schemas.js';
import {decodeCursor, encodeCursor, pageQuery} from '../../base/http/paging.js';
import {sendCsv} from '../activities/spreadsheet.js';
import {recordCsv, recordPage} from './print.js';
import {loadTargets, readRecord} from './read.js';

/** An end that is left out is that of the other end's year, or of this one if it is later. */
function periodOf({query: {year, from, to}, account, now}) {
  const thisYear = yearOf(dateIn(account.timeZone, now));
  if (!from && !to) return wholeYear(year ?? thisYear);
  return {
    from: from ?? wholeYear(yearOf(to)).from,
    to: to ?? wholeYear(Math.max(yearOf(from), thisYear)).to,
  };
}

// Two tables make up the list, so it is paged here and not by the database.
function pageOf(record, {cursor, limit}) {
  const keyOf = ({date, id}) => `${date} ${id}`;
  const [last] = cursor ? decodeCursor(cursor, z.tuple([z.string()])) : [];
  const rest = record.filter((item) => !last || keyOf(item) < last);
  const items = rest.slice(0, limit);
  const hasMore = rest.length > limit;
  return {items, next: hasMore ? encodeCursor([keyOf(items.at(-1))]) : null};
}

async function listRecord(ctx) {
  const period = periodOf(ctx);
  const record = await readRecord(ctx, period);
  const isYear = !ctx.query.from && !ctx.query.to;
  return {
    ...pageOf(record, ctx.query),
    ...totalsOf(record),
    target: isYear
      ? targetIn(yearOf(period.from), await loadTargets(ctx))
      : null,
  };
}

const exporting = (write) => async (ctx) => {
  const period = periodOf(ctx);
  const record = await readRecord(ctx, period);
  const hidden = ctx.query.reflections ? [] : ['reflection'];
  const items = record.reverse().map((item) => omit(item, hidden));
  return write(ctx, items, period);
};

const sendSpreadsheet = (ctx, items, {from, to}) =>
  sendCsv(ctx, `learning-${from}-to-${to}`, recordCsv(items, ctx.query));

const EXPORT = {query: exportQuery, linkable: true};

export const recordRoutes = [
  {
    method: 'GET',
    path: '/learning',
    summary:
      'Attended activities and own entries, latest first, with the hours',
    query: periodQuery.safeExtend(pageQuery.shape),
    handle: listRecord,
  },
  {
    ...EXPORT,
    method: 'GET',
    path: '/learning/record',
    summary: 'The learning record as a printable page',
    handle: exporting(recordPage),
  },
  {
    ...EXPORT,
    method: 'GET',
    path: '/learning/record.csv',
    summary: 'The learning record for a spreadsheet',
    handle: exporting(sendSpreadsheet),
  },
];
