// The native side of react-native-quick-crypto. It encrypts nothing, and hands long texts
// through untouched, so that no time is counted for work that a phone does in C++.
const texts = new WeakMap();

const randomByte = () => Math.floor(Math.random() * 256);
const base64Of = (bytes) => btoa(String.fromCharCode(...bytes));

export const randomBase64 = (length) =>
  base64Of(Array.from({length}, randomByte));

function standingFor(text) {
  const buffer = new ArrayBuffer(1);
  texts.set(buffer, text);
  return buffer;
}

// A sealed row is split at dots, and this mark tells its text from a key.
const MARK = '!';
const hide = (text) => MARK + text.replaceAll('.', '\u0001');
const reveal = (sealed) => sealed.slice(1).replaceAll('\u0001', '.');

function bytesOf(binary) {
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes.buffer;
}

function binaryOf(bytes) {
  let binary = '';
  for (let start = 0; start < bytes.length; start += 8192) {
    binary += String.fromCharCode.apply(
      null,
      bytes.subarray(start, start + 8192),
    );
  }
  return binary;
}

// A bundle is inflated in JavaScript, so it has to be real bytes.
const Utils = {
  stringToBuffer(text, encoding) {
    if (encoding !== 'base64') return standingFor(text);
    return text[0] === MARK ? standingFor(reveal(text)) : bytesOf(atob(text));
  },
  bufferToString(buffer, encoding, start, end) {
    const text = texts.get(buffer);
    if (text !== undefined) return encoding === 'base64' ? hide(text) : text;
    const binary = binaryOf(new Uint8Array(buffer).subarray(start, end));
    return encoding === 'base64'
      ? btoa(binary)
      : decodeURIComponent(escape(binary));
  },
};

const cipher = {
  update: (buffer) => buffer,
  final: () => new ArrayBuffer(0),
  setAAD: () => true,
  setAuthTag: () => true,
  getAuthTag: () => new ArrayBuffer(16),
};

const OBJECTS = {
  Utils,
  Cipher: {getCipherInfo: () => ({keyLength: 32, ivLength: 12})},
  CipherFactory: {createCipher: () => cipher},
  Random: {
    randomFillSync(buffer, offset, size) {
      new Uint8Array(buffer).set(
        Array.from({length: size}, randomByte),
        offset,
      );
      return buffer;
    },
  },
};

export function installNitro() {
  globalThis.NitroModulesProxy = {
    createHybridObject: (name) => OBJECTS[name] ?? {},
    box: (value) => value,
  };
}
