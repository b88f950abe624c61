// What queries need in order to mean the same on SQLite and PostgreSQL.
import {sql} from 'kysely';
import chunk from 'lodash/chunk.js';
import {searchWords} from '#domain/search.js';

// SQLite takes 32,766 parameters in a statement, and PostgreSQL 65,535.
const MOST_PARAMETERS = 30_000;

export const isUniqueViolation = ({code}) =>
  [
    '23505',
    'SQLITE_CONSTRAINT_UNIQUE',
    'SQLITE_CONSTRAINT_PRIMARYKEY',
  ].includes(code);

export const isDeadlock = ({code}) => code === '40P01';

/** A condition: the folded `column` holds every word of `query`, literally. */
export function matchesSearch(column, query) {
  const conditions = searchWords(query).map((word) => {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    return sql`${sql.ref(column)} like ${pattern} escape '!'`;
  });
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** `rows` in groups that each fit into one statement. */
export const statementSized = (rows) =>
  chunk(rows, Math.floor(MOST_PARAMETERS / Object.keys(rows[0] ?? [0]).length));

export async function insertAll(db, table, rows) {
  for (const group of statementSized(rows)) {
    await db.insertInto(table).values(group).execute();
  }
}
