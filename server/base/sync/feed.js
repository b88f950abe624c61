import {sql} from 'kysely';
import {insertOf, listStatement} from '../db/lists.js';

// Rows are locked in one fixed order, so that transactions never deadlock here.
const advanceFeeds = listStatement((db, accountIds) => {
  const own = db.selectFrom('feeds').where(accountIds.has('therapistId'));
  const linked = db.selectFrom('patients').where(accountIds.has('appUserId'));
  const locked = db
    .selectFrom('feeds')
    .select('therapistId')
    .where(
      'therapistId',
      'in',
      own.select('therapistId').unionAll(linked.select('therapistId')),
    )
    .orderBy('therapistId')
    .forUpdate();
  return db
    .updateTable('feeds')
    .set({sequence: sql`sequence + 1`})
    .where('therapistId', 'in', locked)
    .returningAll();
});

const MARK = ['therapistId', 'kind', 'id'];

const storeMarks = listStatement((db, marks) =>
  insertOf(db, marks, 'changes', [...MARK, 'sequence']).onConflict((clash) =>
    clash.columns(MARK).doUpdateSet({sequence: sql`excluded.sequence`}),
  ),
);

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

  /**
   * Asks for the lock of each therapist, and of every caseload that holds one of
   * the patient accounts. Later statements run under it, even before `granted`.
   */
  async request(accountIds) {
    const wanted = accountIds.filter((id) => !this.holds(id));
    if (!wanted.length) return {};
    const {answer} = await advanceFeeds(this.#db, wanted);
    const granted = Promise.resolve(answer).then(({rows}) => {
      for (const {therapistId, sequence} of rows) {
        this.#sequences.set(therapistId, sequence);
      }
    });
    // A caller that fails before it waits must not leave this unhandled.
    granted.catch(() => {});
    return {granted};
  }

  async lockAll(accountIds) {
    const {granted} = await this.request(accountIds);
    await granted;
  }

  async lock(accountId) {
    await this.lockAll([accountId]);
    return this.#sequences.get(accountId);
  }

  holds(therapistId) {
    return this.#sequences.has(therapistId);
  }

  mark(therapistId, kind, id) {
    this.#marks.set(`${therapistId} ${kind} ${id}`, {therapistId, kind, id});
  }

  /** Stores the marks, and returns the therapists whose feeds grew. */
  async write() {
    const marks = [...this.#marks.values()];
    const therapistIds = [...new Set(marks.map((mark) => mark.therapistId))];
    await this.lockAll(therapistIds);
    const rows = marks.map((mark) => ({
      ...mark,
      sequence: this.#sequences.get(mark.therapistId),
    }));
    if (rows.length) await storeMarks(this.#db, rows);
    return therapistIds;
  }
}
