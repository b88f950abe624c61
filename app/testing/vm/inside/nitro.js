// The native side of react-native-quick-crypto. It encrypts nothing, and hands long texts
// through untouched, so that no time is counted for work that a phone does in C++.
const LONGEST_KEY = 44;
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

const Utils = {
  stringToBuffer(text, encoding) {
    if (encoding !== 'base64') return standingFor(text);
    if (text[0] === MARK) return standingFor(reveal(text));
    if (text.length > LONGEST_KEY) return standingFor(text);
    return Uint8Array.from(atob(text), (each) => each.charCodeAt(0)).buffer;
  },
  bufferToString(buffer, encoding, start, end) {
    const text = texts.get(buffer);
    if (text !== undefined) return encoding === 'base64' ? hide(text) : text;
    const bytes = new Uint8Array(buffer).subarray(start, end);
    return btoa(
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''),
    );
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
