import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
} from 'react-native-quick-crypto';
import {base64OfBytes, bytesOfBase64, bytesOfText, textOfBytes} from './bytes';
import {openerOfFormat2} from './formerCipher';
import {readSecret, removeSecret, writeSecret} from './keychain';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
// Without it, a shortened tag would be accepted.
const WHOLE_TAG = {authTagLength: 16};

const secretOf = (name) => `key.${name}`;

export const createKey = (name) =>
  writeSecret(secretOf(name), base64OfBytes(randomBytes(KEY_BYTES)));

export const destroyKey = (name) => removeSecret(secretOf(name));

function seal(key, text, label) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce, WHOLE_TAG);
  cipher.setAAD(bytesOfText(label));
  const body = cipher.update(bytesOfText(text));
  cipher.final();
  return [nonce, cipher.getAuthTag(), body].map(base64OfBytes).join('.');
}

function open(key, sealed, label) {
  const [nonce, tag, body] = sealed.split('.').map(bytesOfBase64);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, WHOLE_TAG);
  decipher.setAAD(bytesOfText(label));
  decipher.setAuthTag(tag);
  const text = decipher.update(body);
  decipher.final();
  return textOfBytes(text);
}

/**
 * Null without a key. Sealed text opens only with the label that it was sealed with.
 * `former` opens what formats 1 and 2 stored.
 */
export async function loadCipher(name) {
  const secret = await readSecret(secretOf(name));
  if (!secret) return null;
  const key = bytesOfBase64(secret);
  return {
    seal: async (text, label) => seal(key, text, label),
    open: async (sealed, label) => open(key, sealed, label),
    former: {open: openerOfFormat2(key)},
  };
}
