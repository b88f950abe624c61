// Entries hold excerpts, so a search adds the passages in which it found its words.
import groupBy from 'lodash/groupBy.js';
import {followUpTexts} from '#domain/follow-ups/history.js';
import {holds, passagesOf} from '#domain/history/passages.js';
import {entryTexts} from '#domain/history/timeline.js';
import {searchWords} from '#domain/search.js';
import {withEveryVersion} from '../follow-ups/versions.js';

const plain = (...texts) => texts.map((text) => ({text}));

const holdsAll = (texts, q) =>
  searchWords(q).every((word) =>
    texts.some(({text}) => text && holds(text, word)),
  );

/** For the kinds whose whole text is in a row of the entry's id: the table, its columns, and their texts. */
const SOURCES = {
  'follow-up': {
    table: 'followUps',
    columns: ['findings', 'measurements', 'errorReason', 'earlierVersions'],
    async textsOf(row, db, q) {
      const carried = followUpTexts(row);
      return holdsAll(carried, q)
        ? carried
        : followUpTexts(await withEveryVersion(db, row));
    },
  },
  session: {
    table: 'sessions',
    columns: ['comment', 'feedback'],
    textsOf: ({comment, feedback}) => [
      {text: comment},
      {text: feedback, source: 'feedback'},
    ],
  },
  reminder: {
    table: 'reminders',
    columns: ['text'],
    textsOf: ({text}) => plain(text),
  },
  letter: {
    table: 'letters',
    columns: ['opinion', 'recommendation'],
    textsOf: ({opinion, recommendation}) => plain(opinion, recommendation),
  },
};

async function rowsOf(db, entries) {
  const rows = new Map();
  for (const [kind, ofKind] of Object.entries(groupBy(entries, 'kind'))) {
    if (!SOURCES[kind]) continue;
    const found = await db
      .selectFrom(SOURCES[kind].table)
      .select(['id', ...SOURCES[kind].columns])
      .where(
        'id',
        'in',
        ofKind.map(({id}) => id),
      )
      .execute();
    for (const row of found) rows.set(`${kind} ${row.id}`, row);
  }
  return rows;
}

/** An entry's `searchText` is the last resort: it is folded, but always holds the word. */
export async function withPassages(db, entries, q) {
  const rows = await rowsOf(db, entries);
  const found = [];
  for (const {searchText, ...entry} of entries) {
    const row = rows.get(`${entry.kind} ${entry.id}`);
    const whole = row ? await SOURCES[entry.kind].textsOf(row, db, q) : [];
    const texts = [...whole, ...entryTexts(entry), ...plain(searchText)];
    found.push({...entry, passages: passagesOf(texts, q)});
  }
  return found;
}
