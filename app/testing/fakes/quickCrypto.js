// react-native-quick-crypto gives Node's interface on OpenSSL, so Node's own stands in for it.
export {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

export const stringToBuffer = (text, encoding) =>
  Uint8Array.from(Buffer.from(text, encoding)).buffer;

export const bufferToString = (buffer, encoding, start, end) =>
  Buffer.from(buffer).toString(encoding, start, end);
