// What each account keeps on the device.
import {MIGRATIONS} from './migrations';
import {reseal} from './migrations/reseal';
import {createVault} from './vault';

/** Raise it, with a migration, when stored values change shape. An unknown format is never opened or overwritten. */
export const FORMAT_VERSION = '3';

const LAST_FORMAT_OF_FORMER_CIPHER = 2;
const OWN_WORK = 'edits';
const CACHES = ['records', 'details', 'lists'];
export const STORAGE_NAMES = [OWN_WORK, ...CACHES];

export function diskOf({openStorage, ciphers}, accountId) {
  const ownWork = openStorage(OWN_WORK);
  const formatRow = `${accountId}/format`;
  const exists = async () => (await ownWork.getItem(formatRow)) !== null;

  // Only the account that is signed in has a cache.
  const wipeCaches = () =>
    Promise.all(CACHES.map((name) => openStorage(name).clear()));

  // A restore of the server signs an account out and leaves its cache.
  async function wipeOthersCaches() {
    const rows = await openStorage('records').getAllKeys();
    if (rows.some((row) => !row.startsWith(`${accountId}/`)))
      await wipeCaches();
  }

  async function wipe() {
    await wipeCaches();
    const rows = await ownWork.getAllKeys();
    const own = rows.filter((row) => row.startsWith(`${accountId}/`));
    if (own.length) await ownWork.removeMany(own);
    await ciphers.destroyKey(accountId);
  }

  const vaultsUnder = (cipher) =>
    Object.fromEntries(
      STORAGE_NAMES.map((name) => [
        name,
        createVault(openStorage(name), cipher, accountId),
      ]),
    );

  return {
    exists,
    wipe,
    wipeCaches,
    async create() {
      await wipeOthersCaches();
      if (await exists()) {
        if (await ciphers.loadCipher(accountId)) return;
        // A new iPhone gets the old one's files from its backup, but never their key.
        await wipe();
      }
      await ciphers.createKey(accountId);
      await ownWork.setItem(formatRow, FORMAT_VERSION);
    },
    async openVaults() {
      const [format, cipher] = await Promise.all([
        ownWork.getItem(formatRow),
        ciphers.loadCipher(accountId),
      ]);
      if (format !== FORMAT_VERSION && !MIGRATIONS[format]) {
        throw new Error('Unknown stored format.');
      }
      if (!cipher) throw new Error('The key of the stored data is missing.');
      const vaults = vaultsUnder(cipher);
      // Before the steps, which read with today's cipher. A browser's has not changed.
      if (Number(format) <= LAST_FORMAT_OF_FORMER_CIPHER && cipher.former) {
        const former = vaultsUnder(cipher.former);
        for (const name of STORAGE_NAMES) {
          await reseal(former[name], vaults[name]);
        }
      }
      for (let from = Number(format); MIGRATIONS[from]; from++) {
        for (const step of MIGRATIONS[from]) await step(vaults);
        await ownWork.setItem(formatRow, String(from + 1));
      }
      return vaults;
    },
  };
}
