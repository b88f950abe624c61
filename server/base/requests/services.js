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

/** Opens all that features stand on. Without `standIn`, either kind of database opens. */
export async function openServices(given, features) {
  const db = await openDatabase(given);
  try {
    await migrate(db, engineOf(given));
    const {mode, currency, heldAt} = await claimDatabase(db, given);
    const settings = {
      ...given,
      standIn: mode === 'stand-in',
      currency,
    };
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
      storage: await openStorage(settings),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
