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
  // PostgreSQL expects a LIKE to match little, and then sorts every match of a long list.
  const conditions = searchWords(query).map(
    (word) =>
      sql`replace(${sql.ref(column)}, ${word}, '') <> ${sql.ref(column)}`,
  );
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** `rows` in groups that each fit into one statement. */
export const statementSized = (rows) =>
  chunk(rows, Math.floor(MOST_PARAMETERS / Object.keys(rows[0] ?? [0]).length));

/** Gives each row, by its `id`, its own values in one statement. Later rows win. */
export async function updateAll(db, table, rows) {
  const columns = new Set(rows.flatMap(Object.keys));
  columns.delete('id');
  const byRow = (column) => {
    const cases = rows
      .filter((row) => row[column] !== undefined)
      .reverse()
      .map((row) => sql`when ${row.id} then ${row[column]}`);
    if (!cases.length) return undefined;
    return sql`case id ${sql.join(cases, sql` `)} else ${sql.ref(column)} end`;
  };
  await db
    .updateTable(table)
    .set(
      Object.fromEntries([...columns].map((column) => [column, byRow(column)])),
    )
    .where(
      'id',
      'in',
      rows.map(({id}) => id),
    )
    .execute();
}

export async function insertAll(db, table, rows) {
  for (const group of statementSized(rows)) {
    await db.insertInto(table).values(group).execute();
  }
}
