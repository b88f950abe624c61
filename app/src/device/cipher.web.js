import {del, get, set} from 'idb-keyval';
import {base64OfBytes, bytesOfBase64, bytesOfText, textOfBytes} from './bytes';

const NONCE_BYTES = 12;
const EXTRACTABLE = false;
const rowOf = (name) => `key.${name}`;
const gcm = (iv, label) => ({
  name: 'AES-GCM',
  iv,
  additionalData: bytesOfText(label),
});

export async function createKey(name) {
  const key = await crypto.subtle.generateKey(
    {name: 'AES-GCM', length: 256},
    EXTRACTABLE,
    ['encrypt', 'decrypt'],
  );
  await set(rowOf(name), key);
}

export const destroyKey = (name) => del(rowOf(name));

export async function loadCipher(name) {
  const key = await get(rowOf(name));
  if (!key) return null;
  return {
    async seal(text, label) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const sealed = await crypto.subtle.encrypt(
        gcm(nonce, label),
        key,
        bytesOfText(text),
      );
      // Twelve bytes need no padding, so the two parts join into one base64 text.
      return base64OfBytes(nonce) + base64OfBytes(new Uint8Array(sealed));
    },
    async open(sealed, label) {
      const bytes = bytesOfBase64(sealed);
      const plain = await crypto.subtle.decrypt(
        gcm(bytes.subarray(0, NONCE_BYTES), label),
        key,
        bytes.subarray(NONCE_BYTES),
      );
      return textOfBytes(plain);
    },
  };
}
