// Kysely's own driver waits for each answer before it sends the next statement.
// This one can send several in one packet, which PostgreSQL runs in order.
import {CompiledQuery} from 'kysely';
import pg from 'pg';

const MOST_PREPARED = 400;
const MOST_PREPARED_PARAMETERS = 30;
// A long run of writes, such as a restore, must not pile up in memory.
const MOST_UNANSWERED = 12;

const BEGIN = {...CompiledQuery.raw('begin'), isPipelined: true};
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

const resultOf = ({rows, rowCount}) => ({
  rows,
  numAffectedRows: BigInt(rowCount ?? 0),
});

class Connection {
  #names = new Map();
  #flushing = null;
  #unanswered = 0;
  /** `{failure}`, with its first error, while one is open. */
  transaction = null;
  isBroken = false;

  constructor(client) {
    this.client = client;
    // A dropped connection also fails its query, which is where it is handled.
    client.on('error', () => {});
  }

  /** Names statements that recur, so that PostgreSQL plans each once. */
  #nameOf({sql, parameters, isReused}) {
    const isWorthNaming =
      isReused ||
      (parameters.length > 0 &&
        parameters.length <= MOST_PREPARED_PARAMETERS &&
        this.#names.size < MOST_PREPARED);
    if (isWorthNaming && !this.#names.has(sql)) {
      this.#names.set(sql, `s${this.#names.size}`);
    }
    return this.#names.get(sql);
  }

  #hold() {
    if (this.#flushing) return;
    this.client.connection.stream.cork();
    this.#flushing = setImmediate(() => this.#flush());
  }

  #flush() {
    if (!this.#flushing) return;
    clearImmediate(this.#flushing);
    this.#flushing = null;
    this.client.connection.stream.uncork();
  }

  #send(query) {
    // Given its options as an object, pg spends longer copying them than sending.
    const statement = new pg.Query(query.sql, query.parameters);
    statement.name = this.#nameOf(query);
    const {transaction} = this;
    this.#unanswered++;
    return new Promise((resolve, reject) =>
      this.client.query(statement, (error, result) => {
        this.#unanswered--;
        // A transaction's first failure, even of its `begin`, fails all behind it.
        const failure = transaction ? (transaction.failure ??= error) : error;
        if (failure) reject(failure);
        else resolve(resultOf(result));
      }),
    );
  }

  /** A pipelined query returns at once, with its result to come as `answer`. */
  executeQuery(query) {
    if (query.isPipelined) this.#hold();
    const answer = this.#send(query);
    if (!query.isPipelined || this.#unanswered > MOST_UNANSWERED) {
      this.#flush();
      return answer;
    }
    // Where nobody waits for the answer, its failure surfaces at the commit.
    answer.catch(() => {});
    return {rows: [], answer};
  }
}

export class PipeliningDriver {
  #pool;
  #connections = new WeakMap();

  constructor(pool) {
    this.#pool = pool;
  }

  async init() {}

  async acquireConnection() {
    const client = await this.#pool.connect();
    if (!this.#connections.has(client)) {
      this.#connections.set(client, new Connection(client));
    }
    return this.#connections.get(client);
  }

  async beginTransaction(connection) {
    connection.transaction = {};
    await connection.executeQuery(BEGIN);
  }

  async commitTransaction(connection) {
    // After a failed statement PostgreSQL rolls back instead, and this rejects.
    await connection.executeQuery(COMMIT);
    connection.transaction = null;
  }

  async rollbackTransaction(connection) {
    connection.transaction = null;
    connection.isBroken = true;
    await connection.executeQuery(ROLLBACK);
    connection.isBroken = false;
  }

  async releaseConnection({client, isBroken}) {
    client.release(isBroken);
  }

  destroy() {
    return this.#pool.end();
  }
}
