// A "binary" string has one character for each byte, as atob gives and btoa takes.
const CHARACTERS_PER_CALL = 8192;

export function binaryOfBytes(bytes) {
  let binary = '';
  for (let start = 0; start < bytes.length; start += CHARACTERS_PER_CALL) {
    const slice = bytes.subarray(start, start + CHARACTERS_PER_CALL);
    binary += String.fromCharCode.apply(null, slice);
  }
  return binary;
}

export function bytesOfBinary(binary) {
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export const base64OfBytes = (bytes) => btoa(binaryOfBytes(bytes));

export const bytesOfBase64 = (base64) => bytesOfBinary(atob(base64));
