// Kysely's own driver waits for each answer before it sends the next statement.
// This one can send several in one packet, which PostgreSQL runs in order.
import {createHash} from 'node:crypto';
import {Socket} from 'node:net';
import {CompiledQuery} from 'kysely';
import pg from 'pg';

const MOST_PREPARED = 400;
const MOST_PREPARED_PARAMETERS = 30;
// A long run of writes, such as a restore, must not pile up in memory.
const MOST_UNANSWERED = 12;

const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

const resultOf = ({rows, rowCount}) => ({
  rows,
  numAffectedRows: BigInt(rowCount ?? 0),
});

// Behind a pooler, a name can reach a session where another client prepared it.
const nameFor = (text) => createHash('sha256').update(text).digest('base64url');

/** A client on a socket of our own, whose writes can be held back and sent as one. */
export class PipeliningClient extends pg.Client {
  constructor(config) {
    const socket = new Socket();
    super({...config, pipeline: true, stream: () => socket});
    this.socket = socket;
  }
}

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
      this.#names.set(sql, nameFor(sql));
    }
    return this.#names.get(sql);
  }

  #hold() {
    if (this.#flushing) return;
    this.client.socket.cork();
    this.#flushing = setImmediate(() => this.#flush());
  }

  #flush() {
    if (!this.#flushing) return;
    clearImmediate(this.#flushing);
    this.#flushing = null;
    this.client.socket.uncork();
  }

  #send(query) {
    const statement = {
      text: query.sql,
      values: query.parameters,
      name: this.#nameOf(query),
    };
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
  #begin;
  #connections = new WeakMap();

  constructor(pool, begin) {
    this.#pool = pool;
    this.#begin = {...CompiledQuery.raw(begin), isPipelined: true};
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
    await connection.executeQuery(this.#begin);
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
