// The timeline joins recorded entries with sessions, which are read where they are stored.
import uniqBy from 'lodash/uniqBy.js';
import {z} from 'zod';
import {instantAt} from '../calendar.js';
import {finishedPlans} from '../care/index.js';
import {oneOf, optional, text} from '../fields.js';
import {hasEveryWord, searchable, searchWords} from '../search.js';
import {versionOf} from '../sessions/alerts.js';

export const HISTORY_KINDS = [
  'follow-up',
  'goal',
  'letter',
  'session',
  'alert',
  'plan',
  'reminder',
  'consultation',
  'photo',
  'status',
];

export const LONGEST_SEARCH = 200;
const EXCERPT_LENGTH = 200;

export const timelineFilterSchema = z.object({
  kind: optional(oneOf(HISTORY_KINDS)),
  q: optional(text(LONGEST_SEARCH)),
});

/** The start of a text, never cut inside a character. */
export function excerpt(value) {
  if (!value || value.length <= EXCERPT_LENGTH) return value ?? null;
  return `${value.slice(0, EXCERPT_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`;
}

const descending = (a, b) => (a < b) - (a > b);

/** `serial` orders entries that share an instant. An unsent one has none yet. */
export const newestFirst = (a, b) =>
  descending(a.at, b.at) || descending(a.serial ?? '~', b.serial ?? '~');

/** A session, with its `item`, as a timeline entry. */
export const sessionEntry = (session) => ({
  id: session.id,
  kind: 'session',
  at: session.at,
  serial: session.id,
  data: {
    event: session.done ? 'done' : 'not-done',
    sessionId: session.id,
    date: session.date,
    late: session.at !== session.recordedAt,
    itemName: session.item.name,
    painBefore: session.painBefore ?? null,
    painAfter: session.painAfter ?? null,
    overCurrent: session.overCurrent,
    comment: excerpt(session.comment),
    feedback: excerpt(session.feedback),
  },
});

/** A plan's end follows from the date, as its status does, so it is never stored. */
export const planEndEntries = ({care, timeZone}, today) =>
  finishedPlans(care, today).map(({id, title, startDate, endDate}) => ({
    id: `${id}-completed`,
    kind: 'plan',
    at: instantAt(timeZone, endDate, '23:59'),
    serial: id,
    data: {event: 'completed', planId: id, title, startDate, endDate},
  }));

/** Both the server and, until it has been sent, the phone make this entry. */
export const acknowledgementEntry = ({
  alert,
  reading,
  occurrence,
  note,
  at,
}) => ({
  id: `${alert.id}-acknowledged-${versionOf({reading, occurrence})}`,
  kind: 'alert',
  at,
  data: {
    event: 'acknowledged',
    alertKind: alert.kind,
    sessionId: alert.sessionId,
    itemName: alert.itemName,
    reading,
    note,
  },
});

const SEARCHED_FIELDS = [
  'findings',
  'comment',
  'feedback',
  'note',
  'reason',
  'text',
  'title',
  'itemName',
  'contraindications',
  'recipient',
  'purpose',
  'site',
];

/** What a search reads of an entry: its whole `texts` where the phone has them, or else its excerpts. */
export const entryTexts = ({texts, data}) =>
  texts ??
  SEARCHED_FIELDS.map((field) => ({
    text: data[field],
    source: field === 'feedback' ? field : undefined,
  }));

/** The phone's own filter. */
export function entryFilter({kind, q}) {
  const words = searchWords(q ?? '');
  const textOf = (entry) =>
    searchable(
      entryTexts(entry)
        .map((each) => each.text)
        .join(' '),
    );
  return (entry) =>
    (!kind || entry.kind === kind) &&
    (words.length === 0 || hasEveryWord(textOf(entry), words));
}

/**
 * Fetched pages brought up to date by the entries on the phone. While more pages
 * follow, nothing older than the last shows, so that the list has no holes.
 */
export function mergeTimeline({onPhone, fetched = [], hasMore, matches}) {
  const fetchedIds = new Set(fetched.map(({id}) => id));
  const oldest = hasMore ? fetched.at(-1) : null;
  const fresh = onPhone.filter(
    (entry) =>
      fetchedIds.has(entry.id) ||
      (matches(entry) && !(oldest && newestFirst(entry, oldest) > 0)),
  );
  return uniqBy([...fresh, ...fetched], 'id').sort(newestFirst);
}
