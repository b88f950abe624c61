// Writes `patientView`s as JSON. Parsing rows and writing them out again was most
// of a list's work, so the facts come from the database as a text that is passed
// on unread, and the standing is reused until the row or the patient's date changes.
import {sql} from 'kysely';
import memoize from 'lodash/memoize.js';
import {LRUCache} from 'lru-cache';
import {dateIn} from '#domain/calendar.js';
import {jsonTextOf} from '../../base/db/portable.js';
import {FACTS, standingOf} from './view.js';

const standings = new LRUCache({max: 10_000});

export const listedColumns = (db) => [
  'id',
  'revision',
  'timeZone',
  jsonTextOf(db, FACTS).as('facts'),
  sql`cast(care as text)`.as('care'),
  'linkedAppUserId',
  'contraindications',
  'reviewedContraindications',
  'holdReceivedAt',
];

function standingAsJson(row, today) {
  const known = standings.get(row.id);
  if (known?.revision === row.revision && known.today === today) {
    return known.json;
  }
  const standing = standingOf({...row, care: JSON.parse(row.care)}, today);
  const json = JSON.stringify(standing);
  standings.set(row.id, {revision: row.revision, today, json});
  return json;
}

/** A page of rows of `listedColumns`, as the bytes of its JSON. */
export function pageAsJson({items, next}, now) {
  const todayIn = memoize((timeZone) => dateIn(timeZone, now));
  const views = items.map((row, index) => {
    const standing = standingAsJson(row, todayIn(row.timeZone));
    return `${index ? ',' : ''}${row.facts.slice(0, -1)},${standing.slice(1)}`;
  });
  const parts = ['{"items":[', ...views, `],"next":${JSON.stringify(next)}}`];
  // In one string, a single name beyond Latin-1 would slow the encoding of all.
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
