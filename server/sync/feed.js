import {sql} from 'kysely';
import chunk from 'lodash/chunk.js';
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
    if (!this.#sequences.has(therapistId)) await this.#advance([therapistId]);
    return this.#sequences.get(therapistId);
  }

  /** Locks in one fixed order, so that transactions never wait on each other. */
  lockAll(therapistIds) {
    return this.#advance(
      this.#db
        .selectFrom('feeds')
        .select('therapistId')
        .where('therapistId', 'in', therapistIds)
        .orderBy('therapistId')
        .forUpdate(),
    );
  }

  holds(therapistId) {
    return this.#sequences.has(therapistId);
  }

  async #advance(therapistIds) {
    const feeds = await this.#db
      .updateTable('feeds')
      .set({sequence: sql`sequence + 1`})
      .where('therapistId', 'in', therapistIds)
      .returningAll()
      .execute();
    for (const feed of feeds)
      this.#sequences.set(feed.therapistId, feed.sequence);
  }

  mark(therapistId, kind, id) {
    this.#marks.set(`${therapistId} ${kind} ${id}`, {therapistId, kind, id});
  }

  /** Stores the marks, and returns the therapists whose feeds grew. */
  async write() {
    const marks = [...this.#marks.values()];
    const therapistIds = [...new Set(marks.map((mark) => mark.therapistId))];
    const unlocked = therapistIds.filter((id) => !this.holds(id)).sort();
    for (const some of chunk(unlocked, 10_000)) await this.lockAll(some);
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
