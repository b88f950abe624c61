// Formats 1 and 2 used XChaCha20-Poly1305, which the native library lacks. It is
// ChaCha20-Poly1305 under a key derived from the nonce, so only that step runs in JavaScript.
import {hchacha} from '@noble/ciphers/chacha.js';
import {createDecipheriv} from 'react-native-quick-crypto';
import {bytesOfBase64, bytesOfText, textOfBytes} from './bytes';

const DERIVING_BYTES = 16;
const NONCE_BYTES = 24;
const TAG_BYTES = 16;

const wordsOf = (bytes) => new Uint32Array(bytes.slice().buffer);

function decipherFor(key, nonce) {
  const derived = new Uint32Array(8);
  hchacha(
    wordsOf(bytesOfText('expand 32-byte k')),
    wordsOf(key),
    wordsOf(nonce.subarray(0, DERIVING_BYTES)),
    derived,
  );
  return createDecipheriv(
    'chacha20-poly1305',
    new Uint8Array(derived.buffer),
    Uint8Array.of(0, 0, 0, 0, ...nonce.subarray(DERIVING_BYTES)),
    {authTagLength: TAG_BYTES},
  );
}

export const openerOfFormat2 = (key) => async (sealed, label) => {
  const bytes = bytesOfBase64(sealed);
  const decipher = decipherFor(key, bytes.subarray(0, NONCE_BYTES));
  decipher.setAAD(bytesOfText(label));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return textOfBytes(text);
};
