// How long a server waits on PostgreSQL, and PostgreSQL on a server.
export const TIME_LIMITS = {
  /** One try of a transaction, which then lets go of its connection. */
  lockTryMs: 200,
  /** All its tries, or a statement outside one. It outlasts a frozen server's locks. */
  lockMs: 8000,
  idleTransactionMs: 5000,
  statementMs: 15_000,
  connectMs: 10_000,
  /** For a database that has gone silent, and so applies no limit of its own. */
  answerMs: 20_000,
};
