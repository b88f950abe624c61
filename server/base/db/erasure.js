// SQLite overwrites a deleted row with zeros, but earlier copies outlive it: in
// the log, and now and then in the spare room of a page that was rearranged.
import {sql} from 'kysely';
import {readInstallation, setInstallation} from './installation.js';

const hasTraces = async ({db, settings}) =>
  !settings.databaseUrl && (await readInstallation(db)).traces !== 'none';

/** Says whether it worked. It does not wait for a backup that is reading. */
const emptyLog = (db) =>
  db.connection().execute(async (connection) => {
    const run = async (text) => (await sql.raw(text).execute(connection)).rows;
    const [{timeout}] = await run('pragma busy_timeout');
    await run('pragma busy_timeout = 0');
    const [{busy}] = await run('pragma wal_checkpoint(truncate)').finally(() =>
      run(`pragma busy_timeout = ${timeout}`),
    );
    return !busy;
  });

/** Call it in a transaction that deletes what must not stay on the disk. */
export async function eraseFromDisk(ctx) {
  if (ctx.settings.databaseUrl) return;
  await setInstallation(ctx.db, 'traces', 'some');
  ctx.afterCommit(() => emptyLog(ctx.services.db));
}

export const erasureChores = [
  {
    name: 'deleted rows in the log',
    seconds: 60,
    async run(services) {
      if (await hasTraces(services)) await emptyLog(services.db);
    },
  },
  {
    // Every call waits for this, so it is rare.
    name: 'deleted rows in the file',
    seconds: 24 * 3600,
    async run(services) {
      if (!(await hasTraces(services))) return;
      await services.db.connection().execute(async (db) => {
        await sql`vacuum`.execute(db);
        if (await emptyLog(db)) await setInstallation(db, 'traces', 'none');
      });
    },
  },
];
