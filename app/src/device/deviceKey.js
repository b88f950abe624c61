import {v4} from 'uuid';
import {readSecret, writeSecret} from './keychain';

const NAME = 'device';

/** The secret by which the server knows this device again. It outlives signing out. */
export async function deviceKey() {
  const kept = await readSecret(NAME);
  if (kept) return kept;
  const key = v4();
  await writeSecret(NAME, key);
  return key;
}
