import {sql} from 'kysely';
import {readSettings} from '../base/core/settings.js';
import {startStandIn} from '../stand-in/index.js';
import {createTestDatabase} from './database.js';
import {giveHeadStart} from './head-start.js';
import {peopleOn} from './people.js';
import {openSocket} from './socket.js';

const LEAST_HASHING = {memoryCost: 8, timeCost: 1};

/** The stand-in in this process, on a database of its own. Call `stop` after. */
export async function startTestServer({sample, env, browserAppDir, now} = {}) {
  const database = await createTestDatabase();
  // A setting such as CURRENCY counts only at a database's first start.
  if (!env) await giveHeadStart(database, {sample});
  const settings = readSettings(
    {DATABASE_URL: database.databaseUrl, ...env},
    {port: 0, data: database.dataDir, standIn: true},
  );
  let queries = null;
  const onQuery = ({query}) => queries?.push(query.sql);
  const server = await startStandIn(
    {...settings, browserAppDir, onQuery, hashingCost: LEAST_HASHING},
    {empty: !sample},
  );
  // Only a power cut could tell, and waiting for the disk is most of a write's time.
  if (!database.databaseUrl) {
    await sql`pragma synchronous = off`.execute(server.services.db);
  }
  if (now) await peopleOn(server.origin).clock(now);
  return {
    ...peopleOn(server.origin),
    database,
    services: server.services,
    db: server.services.db,
    socket: ({token}) => openSocket(server.origin, token),
    pauseDueWork: server.dueWork.stop,
    /** The statements that ran during `action`. Jobs are paused meanwhile. */
    async queriesDuring(action) {
      await server.dueWork.stop();
      const seen = (queries = []);
      await action();
      queries = null;
      server.dueWork.start();
      return seen;
    },
    async stop() {
      await server.close();
      await database.drop();
    },
  };
}
