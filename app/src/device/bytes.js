// Native code does these: in JavaScript they freeze the app for a photo.
import {bufferToString, stringToBuffer} from 'react-native-quick-crypto';

const reading = (encoding) => (text) =>
  new Uint8Array(stringToBuffer(text, encoding));

const writing =
  (encoding) =>
  ({buffer, byteOffset, byteLength}) =>
    bufferToString(buffer, encoding, byteOffset, byteOffset + byteLength);

export const bytesOfText = reading('utf8');
export const textOfBytes = writing('utf8');
export const bytesOfBase64 = reading('base64');
export const base64OfBytes = writing('base64');
