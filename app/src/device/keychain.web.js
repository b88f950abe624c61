// A browser has no keychain, so each secret is sealed under a key that scripts cannot export.
import {del, get, set} from 'idb-keyval';
import {createKey, destroyKey, loadCipher} from './cipher';

const rowOf = (name) => `secret.${name}`;

export async function readSecret(name) {
  const sealed = await get(rowOf(name));
  return sealed ? (await loadCipher(name)).open(sealed, name) : null;
}

export async function writeSecret(name, secret) {
  if (!(await loadCipher(name))) await createKey(name);
  const cipher = await loadCipher(name);
  await set(rowOf(name), await cipher.seal(secret, name));
}

export async function removeSecret(name) {
  await del(rowOf(name));
  await destroyKey(name);
}
