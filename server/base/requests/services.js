import {mkdir} from 'node:fs/promises';
import {DeviceUses} from '../tokens/device-uses.js';
import {ReadTrail} from '../audit/trail.js';
import {engineOf, openDatabase} from '../db/index.js';
import {initInstallation} from '../db/installation.js';
import {migrate} from '../db/migrate.js';
import {openStorage} from '../storage/storage.js';
import {Live} from '../live/live.js';
import {createClock} from '../core/clock.js';
import {OperatorError} from '../core/operator-error.js';
import {createRegistry} from '../core/registry.js';
import {SideThread} from './side-thread.js';
import {createTurns} from './turns.js';

const DEFAULT_CURRENCY = 'EUR';

// Messages can quote what a user typed, so the real server logs only the code and the place.
const errorLogger = (settings) => (error, during) =>
  console.error(
    JSON.stringify({
      at: new Date().toISOString(),
      during,
      error: error.code ?? error.name,
      message: settings.standIn ? error.message : undefined,
      stack: error.stack?.match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm),
    }),
  );

async function claimDatabase(db, {standIn, currency}) {
  const mode = standIn ? 'stand-in' : 'serve';
  const stored = await initInstallation(db, {
    mode,
    currency: currency ?? DEFAULT_CURRENCY,
  });
  if (standIn !== undefined && stored.mode !== mode) {
    throw new OperatorError(
      `This database belongs to "remote-rehab ${stored.mode}". Give "${mode}" one of its own.`,
    );
  }
  if (currency && stored.currency !== currency) {
    throw new OperatorError(
      `CURRENCY: this database holds amounts in ${stored.currency}, not ${currency}.`,
    );
  }
  return stored;
}

/** Once there are files, a folder that is not there was lost, and health must say so. */
async function makeFirstFilesFolder(db, {s3, filesDir}) {
  const file = await db
    .selectFrom('files')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!s3 && !file) await mkdir(filesDir, {recursive: true, mode: 0o700});
}

async function upgrade(settings) {
  const db = await openDatabase(settings);
  await migrate(db, engineOf(settings)).finally(() => db.destroy());
}

/** Opens all that features stand on. Without `standIn`, either kind of database opens. */
export async function openServices(given, features, sideThreadEntry) {
  await upgrade(given);
  const db = await openDatabase(given, {hasTimeLimits: true});
  try {
    const {mode, currency, heldAt} = await claimDatabase(db, given);
    const settings = {
      ...given,
      standIn: mode === 'stand-in',
      currency,
    };
    await makeFirstFilesFolder(db, settings);
    const logError = errorLogger(settings);
    return {
      db,
      settings,
      logError,
      clock: createClock(heldAt),
      deviceUses: new DeviceUses(db),
      live: new Live(),
      readTrail: new ReadTrail(),
      registry: createRegistry(features),
      sideThread: new SideThread(sideThreadEntry, settings),
      storage: await openStorage(settings),
      turns: createTurns(),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
