// Statements about a list of any length. Their SQL never varies, so each is
// built once, and planned once per connection.
import {sql} from 'kysely';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';

/** A parameter whose value `read` takes from the list, on each run. */
export const fromList = (read) => sql.val({read});

/** A parameter that each run gives by name, after its list. */
export const parameter = (name) => fromList((_list, named) => named[name]);

/**
 * `build(db, list)` makes the query. `list.has(column)` is a condition on a list
 * of texts, and `list.rows(table, columns)` is a list of objects as the table
 * `given`, typed like those columns. The function returned resolves once the
 * statement has its place in the transaction, with its result to come as `answer`.
 */
export function listStatement(build) {
  const compiled = new WeakMap();
  return async (db, list, named) => {
    const {adapter} = db.getExecutor();
    if (!compiled.has(adapter)) {
      const query = build(db, {
        has: (column) => adapter.isAmong(column),
        rows: (table, columns) => adapter.rowsLike(table, columns).as('given'),
      });
      compiled.set(adapter, query.compile());
    }
    const query = compiled.get(adapter);
    const result = await db.executeQuery({
      ...query,
      parameters: query.parameters.map((value) =>
        value?.read ? value.read(list, named) : value,
      ),
      isReused: true,
      isPipelined: db.isTransaction,
    });
    return {answer: result.answer ?? result};
  };
}

/** A list statement that resolves with its rows. */
export function listQuery(build) {
  const send = listStatement(build);
  return async (db, list, named) => {
    const {answer} = await send(db, list, named);
    return (await answer).rows;
  };
}

/** An insert of the list's rows, to which a caller may add `onConflict`. */
export const insertOf = (db, list, table, columns) =>
  db
    .insertInto(table)
    .columns(columns)
    .expression(
      // Without a WHERE, SQLite reads the ON of a conflict clause as a join's.
      db
        .selectFrom(list.rows(table, columns))
        .selectAll()
        .where(sql`true`),
    );

const byShape = (build) =>
  memoize(
    (table, columns) =>
      listStatement((db, list) => build(db, list, table, columns)),
    (table, columns) => `${table} ${columns}`,
  );

const inserting = byShape(insertOf);

const updating = byShape((db, list, table, columns) =>
  db
    .updateTable(table)
    .from(list.rows(table, columns))
    .set(
      Object.fromEntries(
        columns
          .filter((column) => column !== 'id')
          .map((column) => [column, sql.ref(`given.${column}`)]),
      ),
    )
    .whereRef(`${table}.id`, '=', 'given.id'),
);

/**
 * Inserts rows that have the same columns. In a transaction nobody waits for the
 * answer, so a failure surfaces at the next read or at the commit.
 */
export async function insertAll(db, table, rows) {
  if (rows.length) await inserting(table, Object.keys(rows[0]))(db, rows);
}

/** Gives each row, by its `id`, the values that are not undefined. Later rows win. */
export async function updateAll(db, table, rows) {
  const byId = new Map();
  for (const row of rows) {
    if (!byId.has(row.id)) byId.set(row.id, {});
    for (const column in row) {
      if (row[column] !== undefined) byId.get(row.id)[column] = row[column];
    }
  }
  const shapes = groupBy([...byId.values()], (row) => Object.keys(row).sort());
  for (const [columns, alike] of Object.entries(shapes)) {
    await updating(table, columns.split(','))(db, alike);
  }
}
