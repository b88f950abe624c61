export const bytesOfText = (text) => new TextEncoder().encode(text);
export const textOfBytes = (bytes) => new TextDecoder().decode(bytes);
export const bytesOfBase64 = (base64) => Uint8Array.fromBase64(base64);
export const base64OfBytes = (bytes) => bytes.toBase64();
