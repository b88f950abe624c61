import {openDatabase} from '../base/db/index.js';
import {insertAll} from '../base/db/lists.js';

async function using(database, work) {
  const db = await openDatabase({...database, databasePoolSize: 2});
  return work(db).finally(() => db.destroy());
}

/** A restore ends every token, feed and invite. This gives the original's back, so that their answers can be compared. */
export async function carryTokensOver(original, restored) {
  await using(restored, (db) => db.deleteFrom('invites').execute());
  for (const table of ['devices', 'calendarFeeds', 'invites']) {
    const rows = await using(original, (db) =>
      db.selectFrom(table).selectAll().execute(),
    );
    await using(restored, (db) => insertAll(db, table, rows));
  }
}
