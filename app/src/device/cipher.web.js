import {del, get, set} from 'idb-keyval';

const NONCE_BYTES = 12;
const EXTRACTABLE = false;
const rowOf = (name) => `key.${name}`;
const utf8 = (text) => new TextEncoder().encode(text);
const gcm = (iv, label) => ({name: 'AES-GCM', iv, additionalData: utf8(label)});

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
        utf8(text),
      );
      // Twelve bytes need no padding, so the two parts join into one base64 text.
      return nonce.toBase64() + new Uint8Array(sealed).toBase64();
    },
    async open(sealed, label) {
      const bytes = Uint8Array.fromBase64(sealed);
      const plain = await crypto.subtle.decrypt(
        gcm(bytes.subarray(0, NONCE_BYTES), label),
        key,
        bytes.subarray(NONCE_BYTES),
      );
      return new TextDecoder().decode(plain);
    },
  };
}
