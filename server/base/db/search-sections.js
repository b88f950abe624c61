// No index finds text inside words. So a long ordered list is cut into sections,
// each of which keeps its rows' words, and a search skips those without its own.
// A section may hold words that its rows have lost: it only narrows the search.
import {sql} from 'kysely';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {insertOf, listQuery, listStatement} from './lists.js';
import {matchesSearch} from './portable.js';

const KEY = ['ownerId', 'series', 'start'];
const MOST_RANGES = 25;

const readSections = listQuery((db, keys) =>
  db
    .selectFrom(keys.rows('searchSections', KEY))
    .innerJoin('searchSections as section', (join) =>
      KEY.reduce(
        (on, column) => on.onRef(`section.${column}`, '=', `given.${column}`),
        join,
      ),
    )
    .select(['section.start', 'words']),
);

const appendWords = listStatement((db, sections) =>
  insertOf(db, sections, 'searchSections', [...KEY, 'words']).onConflict(
    (clash) =>
      clash.columns(KEY).doUpdateSet({
        words: sql`"searchSections".words || ' ' || excluded.words`,
      }),
  ),
);

/**
 * Makes rows findable. Each gives its `searchText`, and as `start` the beginning
 * of the column by which its list is ordered, at one length for the whole list.
 */
export async function addToSections(db, {ownerId, series}, rows) {
  const byStart = groupBy(
    rows.filter(({searchText}) => searchText),
    'start',
  );
  const keys = Object.keys(byStart).map((start) => ({ownerId, series, start}));
  if (!keys.length) return;
  const stored = await readSections(db, keys);
  const known = new Map(stored.map(({start, words}) => [start, words]));
  const additions = keys
    .map((key) => ({
      ...key,
      words: uniq(
        byStart[key.start].flatMap((row) => row.searchText.split(' ')),
      )
        .filter((word) => !known.get(key.start)?.includes(word))
        .join(' '),
    }))
    .filter(({words}) => words);
  if (additions.length) await appendWords(db, additions);
}

export const eraseSections = (db, ownerId) =>
  db.deleteFrom('searchSections').where('ownerId', '=', ownerId).execute();

/** One range of `column` for each run of neighbouring sections that match. */
function rangesOf(sections, column) {
  const runs = [];
  for (const [index, {start, matches}] of sections.entries()) {
    if (Boolean(matches) === Boolean(sections[index - 1]?.matches)) continue;
    if (matches) runs.push({from: start});
    // The last range stays open, so that a query cannot grow without end.
    else if (runs.length === MOST_RANGES) break;
    else runs.at(-1).until = start;
  }
  const ref = sql.ref(column);
  return runs.map(({from, until}) =>
    until
      ? sql`${ref} >= ${from} and ${ref} < ${until}`
      : sql`${ref} >= ${from}`,
  );
}

/** For each of an owner's series that may match `query`, a condition on its rows. */
export async function searchBySeries(db, {ownerId, orderedBy}, query) {
  const sections = await db
    .selectFrom('searchSections')
    .select(['series', 'start', matchesSearch('words', query).as('matches')])
    .where('ownerId', '=', ownerId)
    .orderBy('start')
    .execute();
  return Object.entries(groupBy(sections, 'series')).flatMap(
    ([series, ofSeries]) => {
      const ranges = rangesOf(ofSeries, orderedBy);
      if (!ranges.length) return [];
      const inRange = sql.join(ranges, sql` or `);
      const condition = sql`(${inRange}) and ${matchesSearch('searchText', query)}`;
      return {series, condition};
    },
  );
}
