import 'react-native-get-random-values';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce, randomBytes, utf8ToBytes} from '@noble/ciphers/utils.js';
import {base64OfBytes, binaryOfBytes, bytesOfBase64} from '../utils/bytes';
import {readSecret, removeSecret, writeSecret} from './keychain';

const KEY_BYTES = 32;
const withFreshNonce = managedNonce(xchacha20poly1305);
const secretOf = (name) => `key.${name}`;

// Hermes may have no TextDecoder.
const textOfUtf8 = (bytes) => decodeURIComponent(escape(binaryOfBytes(bytes)));

export const createKey = (name) =>
  writeSecret(secretOf(name), base64OfBytes(randomBytes(KEY_BYTES)));

export const destroyKey = (name) => removeSecret(secretOf(name));

/** Null without a key. Sealed text opens only with the label that it was sealed with. */
export async function loadCipher(name) {
  const secret = await readSecret(secretOf(name));
  if (!secret) return null;
  const key = bytesOfBase64(secret);
  const cipherFor = (label) => withFreshNonce(key, utf8ToBytes(label));
  return {
    seal: async (text, label) =>
      base64OfBytes(cipherFor(label).encrypt(utf8ToBytes(text))),
    open: async (sealed, label) =>
      textOfUtf8(cipherFor(label).decrypt(bytesOfBase64(sealed))),
  };
}
