import {PostgresDialect} from 'kysely';
import pg from 'pg';

const MOST_PREPARED = 400;
const MOST_PREPARED_PARAMETERS = 30;
const {INT8, NUMERIC} = pg.types.builtins;

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** Names short statements, so that PostgreSQL plans each once per connection. */
class PreparingClient extends pg.Client {
  #names = new Map();

  constructor(config) {
    super(config);
    // A dropped connection also fails its query, which is where it is handled.
    this.on('error', () => {});
  }

  query(text, values) {
    const isWorthNaming =
      values.length > 0 &&
      values.length <= MOST_PREPARED_PARAMETERS &&
      this.#names.size < MOST_PREPARED;
    if (isWorthNaming && !this.#names.has(text)) {
      this.#names.set(text, `s${this.#names.size}`);
    }
    return super.query({name: this.#names.get(text), text, values});
  }
}

export function postgresDialect(connectionString, poolSize) {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString,
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: 60_000,
    max: poolSize,
    types,
  });
  // The pool replaces an idle connection that the database closed.
  pool.on('error', () => {});
  return new PostgresDialect({pool});
}
