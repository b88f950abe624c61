import {join} from 'node:path';
import {OperatorError} from '../core/operator-error.js';
import {makeDataFolder} from './index.js';

/**
 * Refuses a second server on a SQLite file, whose sockets would miss the first
 * one's events. Returns the function that lets go. The lock ends with the process.
 */
export async function claimSoleServer({databaseUrl, dataDir}) {
  if (databaseUrl) return () => {};
  makeDataFolder({dataDir});
  const {default: Database} = await import('better-sqlite3');
  const lock = new Database(join(dataDir, 'server.lock'), {timeout: 0});
  try {
    lock.pragma('journal_mode = memory');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      `Another server is running on ${dataDir}. SQLite takes one: stop it, or set DATABASE_URL to run several.`,
    );
  }
  return () => lock.close();
}
