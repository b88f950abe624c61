import {sql} from 'kysely';
import {statementSized} from '../db/portable.js';

/**
 * One transaction's part in therapists' feeds. A feed's number is drawn under
 * its row lock, so changes become visible in the order of their numbers.
 */
export class Feed {
  #db;
  #sequences = new Map();
  #marks = new Map();

  constructor(db) {
    this.#db = db;
  }

  async lock(therapistId) {
    if (!this.#sequences.has(therapistId)) await this.lockFound(therapistId);
    return this.#sequences.get(therapistId);
  }

  /** Locks the feed of an id, or of the id that a subquery finds. */
  async lockFound(therapistId) {
    const feed = await this.#db
      .updateTable('feeds')
      .set({sequence: sql`sequence + 1`})
      .where('therapistId', '=', therapistId)
      .returningAll()
      .executeTakeFirst();
    if (feed) this.#sequences.set(feed.therapistId, feed.sequence);
  }

  mark(therapistId, kind, id) {
    this.#marks.set(`${therapistId} ${kind} ${id}`, {therapistId, kind, id});
  }

  /** Stores the marks, and returns the therapists whose feeds grew. */
  async write() {
    const marks = [...this.#marks.values()];
    // Locking in one fixed order keeps transactions from waiting on each other.
    const therapistIds = [...new Set(marks.map((m) => m.therapistId))].sort();
    for (const therapistId of therapistIds) await this.lock(therapistId);
    const rows = marks.map((mark) => ({
      ...mark,
      sequence: this.#sequences.get(mark.therapistId),
    }));
    for (const group of statementSized(rows)) {
      await this.#db
        .insertInto('changes')
        .values(group)
        .onConflict((clash) =>
          clash
            .columns(['therapistId', 'kind', 'id'])
            .doUpdateSet({sequence: sql`excluded.sequence`}),
        )
        .execute();
    }
    return therapistIds;
  }
}
