import {concatBytes} from '@noble/ciphers/utils.js';
import {PROTOCOL, PROTOCOL_HEADER} from '#domain/protocol.js';
import {base64OfBytes, bytesOfBase64, bytesOfText} from '../device/bytes';
import {inPlainWords} from '../utils/errorWords';
import {newId} from '../utils/newId';
import {failure} from './failure';

const SLOW_MS = 8_000;
const TIMEOUT_MS = 15_000;
const PHOTO_TIMEOUT_MS = 180_000;
const FILE_TIMEOUT_MS = 1_800_000;

function queryOf(params = {}) {
  const pairs = Object.entries(params)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length ? `?${pairs.join('&')}` : '';
}

// React Native's FormData wants a file on disk, and an unsent photo is never one.
function multipartOf(dataUri) {
  const boundary = newId();
  const head = [
    `--${boundary}`,
    'Content-Disposition: form-data; name="file"; filename="photo"',
    `Content-Type: ${dataUri.slice('data:'.length, dataUri.indexOf(';'))}`,
  ];
  return {
    type: `multipart/form-data; boundary=${boundary}`,
    content: concatBytes(
      bytesOfText(`${head.join('\r\n')}\r\n\r\n`),
      bytesOfBase64(dataUri.slice(dataUri.indexOf(',') + 1)),
      bytesOfText(`\r\n--${boundary}--\r\n`),
    ),
  };
}

function payloadOf({body, photo, file}) {
  if (file) {
    const content = new FormData();
    content.append('file', file.blob ?? file, file.name);
    return {content};
  }
  if (photo) return multipartOf(photo);
  if (body === undefined) return {};
  return {type: 'application/json', content: JSON.stringify(body)};
}

function transferTimeOf({file, photo, asDataUri}) {
  if (file) return FILE_TIMEOUT_MS;
  return photo || asDataUri ? PHOTO_TIMEOUT_MS : null;
}

/** Throws on what our server would never send, such as the page of a Wi-Fi portal or a proxy. */
async function answerOf(response, asDataUri) {
  if (response.status === 204) return null;
  const type = response.headers.get('content-type');
  if (response.ok && asDataUri && type.startsWith('image/')) {
    const bytes = new Uint8Array(await response.arrayBuffer());
    return `data:${type};base64,${base64OfBytes(bytes)}`;
  }
  if (response.status === 413 && !type?.includes('json')) {
    return {error: failure('tooLarge')};
  }
  const answer = JSON.parse(await response.text());
  if (!response.ok && !answer.error?.code) throw new Error('Not our server.');
  return answer;
}

/**
 * `request({method, path, params, body | photo | file, idempotencyKey, asDataUri, timeout})`
 * gives the answer, or throws `{status, code, message, fields}`.
 */
export function createRequester({
  fetch,
  origin,
  token,
  onReachable = () => {},
  onRevoked = () => {},
  onAppTooOld = () => {},
}) {
  const inFlight = new Set();

  async function exchange(options, signal) {
    const {method = 'GET', path, params, idempotencyKey} = options;
    const {type, content} = payloadOf(options);
    const response = await fetch(`${origin}/api${path}${queryOf(params)}`, {
      method,
      signal,
      body: content,
      headers: {
        'Cache-Control': 'no-store',
        [PROTOCOL_HEADER]: String(PROTOCOL),
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(type && {'Content-Type': type}),
        ...(idempotencyKey && {'Idempotency-Key': idempotencyKey}),
      },
    });
    return {response, answer: await answerOf(response, options.asDataUri)};
  }

  async function withDeadline(options) {
    const transferTime = transferTimeOf(options);
    const {timeout = transferTime ?? TIMEOUT_MS} = options;
    const controller = new AbortController();
    const timers = [setTimeout(() => controller.abort(), timeout)];
    if (!transferTime) timers.push(setTimeout(onReachable, SLOW_MS, false));
    inFlight.add(controller);
    try {
      return await exchange(options, controller.signal);
    } catch {
      onReachable(false);
      throw failure('offline');
    } finally {
      timers.forEach(clearTimeout);
      inFlight.delete(controller);
    }
  }

  async function request(options) {
    const {response, answer} = await withDeadline(options);
    onReachable(true);
    onAppTooOld(response.status === 426);
    if (response.ok) return answer;
    if (response.status === 401 && token) onRevoked(answer.error);
    throw inPlainWords({...answer.error, status: response.status});
  }

  const abortAll = () => inFlight.forEach((controller) => controller.abort());

  return {request, abortAll};
}
