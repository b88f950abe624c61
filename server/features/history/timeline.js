import {sql} from 'kysely';
import groupBy from 'lodash/groupBy.js';
import {z} from 'zod';
import {
  entryFilter,
  newestFirst,
  planEndEntries,
  sessionEntry,
} from '#domain/history/timeline.js';
import {matchesSearch} from '../../base/db/portable.js';
import {decodeCursor, encodeCursor, page} from '../../base/http/paging.js';
import {todayOf} from '../patients/store.js';
import {withPassages} from './passages.js';

const SYNCED_ENTRIES = 20;
const ENTRY_COLUMNS = ['id', 'kind', 'at', 'serial', 'data'];
const NO_PAGE = {items: [], next: null};

function recordedPage({db, record, query}) {
  const {kind, q} = query;
  if (kind === 'session') return NO_PAGE;
  const select = db
    .selectFrom('history')
    .select(ENTRY_COLUMNS)
    .$if(Boolean(q), (rows) => rows.select('searchText'))
    .where('patientId', '=', record.id)
    .where(matchesSearch('searchText', q ?? ''))
    .$if(Boolean(kind), (rows) => rows.where('kind', '=', kind));
  return page(select, query, {by: ['at', 'serial'], direction: 'desc'});
}

// Sessions are most of a timeline. Reading them in place spares the server's
// most frequent write a second row.
async function sessionPage({db, record, query}) {
  if (query.kind && query.kind !== 'session') return NO_PAGE;
  const select = db
    .selectFrom('sessions')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('planItems')
        .select('name')
        .whereRef('planItems.id', '=', 'sessions.planItemId')
        .as('name'),
    )
    .where('patientId', '=', record.id)
    .where(matchesSearch('searchText', query.q ?? ''));
  const {items, next} = await page(select, query, {
    by: ['at', 'id'],
    direction: 'desc',
  });
  const entryOf = ({name, ...row}) => sessionEntry({...row, item: {name}});
  return {items: items.map(entryOf), next};
}

function planEndPage({record, query, now}) {
  const ends = planEndEntries(record, todayOf(record, now)).filter(
    entryFilter(query),
  );
  if (!query.cursor) return {items: ends};
  const [at, serial] = decodeCursor(
    query.cursor,
    z.tuple([z.string(), z.string()]),
  );
  return {items: ends.filter((entry) => newestFirst(entry, {at, serial}) > 0)};
}

/** All sources are ordered by an instant and a rising id, so they share a cursor. */
export async function readTimeline(ctx) {
  const pages = [
    await recordedPage(ctx),
    await sessionPage(ctx),
    planEndPage(ctx),
  ];
  const found = pages.flatMap(({items}) => items).sort(newestFirst);
  const items = found.slice(0, ctx.query.limit);
  const hasMore = found.length > items.length || pages.some(({next}) => next);
  const last = items.at(-1);
  const {q} = ctx.query;
  return {
    items: q ? await withPassages(ctx.db, items, q) : items,
    next: hasMore ? encodeCursor([last.at, last.serial]) : null,
  };
}

// The instant of the first entry that does not fit, found in the index.
const SYNCED_SINCE = sql`coalesce((
  select older.at from history as older where older."patientId" = patients.id
  order by older.at desc, older.serial desc limit 1 offset ${sql.lit(SYNCED_ENTRIES)}
), '')`;

/** The latest entries other than sessions, which the phone has in its journal. */
export async function syncedTimelines(ctx, ids) {
  const rows = await ctx
    .own('patients')
    .innerJoin('history', (join) =>
      join
        .onRef('history.patientId', '=', 'patients.id')
        .on('history.at', '>=', SYNCED_SINCE),
    )
    .select([...ENTRY_COLUMNS, 'patientId'].map((name) => `history.${name}`))
    .where('patients.id', 'in', ids)
    .execute();
  const byPatient = groupBy(rows, 'patientId');
  return ids.map((id) => {
    const entries = (byPatient[id] ?? []).map(({patientId, ...entry}) => entry);
    return {
      id,
      items: entries.sort(newestFirst).slice(0, SYNCED_ENTRIES),
      hasOlder: entries.length > SYNCED_ENTRIES,
    };
  });
}
