import Database from 'better-sqlite3';
import {sql, SqliteAdapter, SqliteDialect, SqliteQueryCompiler} from 'kysely';
import mapValues from 'lodash/mapValues.js';
import {LRUCache} from 'lru-cache';
import {fromList, listQuery, parameter} from './lists.js';

const READERS = {boolean: Boolean, json: JSON.parse};

const toSqlite = (value) => (typeof value === 'boolean' ? +value : value);

/** A statement that takes booleans, and reads columns by their declared type. */
function typedStatement(database, text) {
  const statement = database.prepare(text);
  const {reader} = statement;
  const columns = reader ? statement.raw().columns() : [];
  const names = columns.map(({name}) => name);
  const readers = columns.map(({type}) => READERS[type]);

  // The driver's own rows take twice as long to make.
  function rowOf(values) {
    const row = {};
    for (let index = 0; index < values.length; index++) {
      const value = values[index];
      const read = readers[index];
      row[names[index]] = read && value !== null ? read(value) : value;
    }
    return row;
  }

  return {
    reader,
    run: (parameters) => statement.run(parameters.map(toSqlite)),
    all: (parameters) => statement.all(parameters.map(toSqlite)).map(rowOf),
  };
}

class SingleWriterCompiler extends SqliteQueryCompiler {
  // One writer runs at a time, so FOR UPDATE and SKIP LOCKED have nothing to do.
  visitSelectModifier(node) {
    if (!/^(For|Skip|NoWait)/.test(node.modifier)) {
      super.visitSelectModifier(node);
    }
  }
}

class ListAdapter extends SqliteAdapter {
  // SQLite rolls schema changes back too, so a migration is never half applied.
  get supportsTransactionalDdl() {
    return true;
  }

  isAmong(column) {
    const values = fromList((list) => JSON.stringify(list));
    return sql`${sql.ref(column)} in (select value from json_each(${values}))`;
  }

  // Nothing travels, so calls gain nothing by sharing a statement.
  lookupOf(build) {
    let query;
    return (db, values) => {
      query ??= listQuery((on) =>
        build(
          on,
          mapValues(values, (_, name) => parameter(name)),
        ),
      );
      return query(db, [], values);
    };
  }

  rowsLike(_table, columns) {
    const values = fromList((rows) =>
      JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
    );
    const fields = columns.map(
      (column, index) => sql`value ->> ${sql.lit(index)} as ${sql.id(column)}`,
    );
    return sql`(select ${sql.join(fields)} from json_each(${values}))`;
  }
}

class SingleWriterDialect extends SqliteDialect {
  createAdapter() {
    return new ListAdapter();
  }

  createQueryCompiler() {
    return new SingleWriterCompiler();
  }
}

export function sqliteDialect(path) {
  const database = new Database(path, {timeout: 10_000});
  database.pragma('journal_mode = WAL');
  // Without FULL, WAL commits are acknowledged before they reach the disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  const statements = new LRUCache({
    max: 1000,
    memoMethod: (text) =>
      // A deferred transaction fails at its first write if another process wrote meanwhile.
      typedStatement(database, text === 'begin' ? 'begin immediate' : text),
  });
  return new SingleWriterDialect({
    database: {
      prepare: (text) => statements.memo(text),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}
