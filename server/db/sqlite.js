import Database from 'better-sqlite3';
import {SqliteAdapter, SqliteDialect, SqliteQueryCompiler} from 'kysely';
import {LRUCache} from 'lru-cache';

const READERS = {boolean: Boolean, json: JSON.parse};

const toSqlite = (value) => (typeof value === 'boolean' ? +value : value);

/** A statement that takes booleans, and reads columns by their declared type. */
function typedStatement(database, sql) {
  const statement = database.prepare(sql);
  const typed = statement.reader
    ? statement.columns().filter(({type}) => type in READERS)
    : [];
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(parameters.map(toSqlite)),
    all(parameters) {
      const rows = statement.all(parameters.map(toSqlite));
      for (const {name, type} of typed) {
        for (const row of rows) {
          if (row[name] !== null) row[name] = READERS[type](row[name]);
        }
      }
      return rows;
    },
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

// SQLite rolls schema changes back too, so a migration is never half applied.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class SingleWriterDialect extends SqliteDialect {
  createAdapter() {
    return new AtomicMigrationAdapter();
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
  const statements = new LRUCache({
    max: 1000,
    memoMethod: (sql) =>
      // A deferred transaction fails at its first write if another process wrote meanwhile.
      typedStatement(database, sql === 'begin' ? 'begin immediate' : sql),
  });
  return new SingleWriterDialect({
    database: {
      prepare: (sql) => statements.memo(sql),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}
