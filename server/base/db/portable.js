// What queries need in order to mean the same on SQLite and PostgreSQL.
import {sql} from 'kysely';
import {searchWords, spansSpaces} from '#domain/search.js';

export const isUniqueViolation = ({code}) =>
  [
    '23505',
    'SQLITE_CONSTRAINT_UNIQUE',
    'SQLITE_CONSTRAINT_PRIMARYKEY',
  ].includes(code);

export const isDeadlock = ({code}) => code === '40P01';

export const isLockTimeout = ({code}) => code === '55P03';

/** A condition: the folded `column` holds every word of `query`, literally. */
export function matchesSearch(column, query) {
  const conditions = searchWords(query).map((word) => holdsWord(column, word));
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** The database's `hasWord`. */
export function holdsWord(column, word) {
  const text = spansSpaces(word)
    ? sql`replace(${sql.ref(column)}, ' ', '')`
    : sql.ref(column);
  // PostgreSQL expects a LIKE to match little, and then sorts every match of a long list.
  return sql`replace(${text}, ${word}, '') <> ${text}`;
}
