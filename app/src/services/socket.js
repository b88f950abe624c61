import {retrying} from '../utils/scheduling';
import {failure} from './failure';

const PING_AFTER_MS = 20_000;
const ANSWER_WITHIN_MS = 8_000;
const OPEN = 1;
const TOKEN_REVOKED = 4401;

function frameOf(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The socket, kept open. Beside the server's events it emits `down` and `revoked`. */
export function createSocket({WebSocket, origin, token}) {
  const listeners = new Map();
  const reconnect = retrying(connect);
  let wire = null;
  let ready = false;
  let stopped = false;
  let lastRef = 0;
  let timer;

  const emit = (event, data) =>
    [...(listeners.get(event) ?? [])].forEach((listener) => listener(data));

  const isOpen = () => ready && wire?.readyState === OPEN;
  const write = (event, data, ref) =>
    wire.send(JSON.stringify({event, data, ref}));

  function ifSilentFor(wait, action) {
    clearTimeout(timer);
    timer = setTimeout(action, wait);
  }

  function ping() {
    write('ping');
    ifSilentFor(ANSWER_WITHIN_MS, drop);
  }

  function receive(frame) {
    if (!frame) return;
    ifSilentFor(PING_AFTER_MS, ping);
    if (frame.event === 'ready') {
      ready = true;
      reconnect.reset();
    }
    emit(frame.event, frame.data);
  }

  function connect() {
    if (wire || stopped) return;
    wire = new WebSocket(`${origin.replace(/^http/, 'ws')}/api/socket`);
    wire.onopen = () => write('auth', {token});
    wire.onmessage = ({data}) => receive(frameOf(data));
    // A close follows every error.
    wire.onerror = () => {};
    wire.onclose = ({code}) =>
      code === TOKEN_REVOKED ? emit('revoked') : drop();
    ifSilentFor(ANSWER_WITHIN_MS, drop);
  }

  // A dead connection may never report its close, so it is not waited for.
  function drop() {
    if (!wire) return;
    clearTimeout(timer);
    Object.assign(wire, {onopen: null, onmessage: null, onclose: null});
    wire.close();
    wire = null;
    if (!stopped) reconnect.later();
    if (!ready) return;
    ready = false;
    emit('down');
  }

  function on(event, listener) {
    if (!listeners.has(event)) listeners.set(event, new Set());
    listeners.get(event).add(listener);
    return () => {
      listeners.get(event).delete(listener);
    };
  }

  function send(event, data, ref) {
    if (!isOpen()) return false;
    write(event, data, ref);
    return true;
  }

  /** Resolves with the result in the server's `ack`. */
  const request = (event, data) =>
    new Promise((resolve, reject) => {
      const ref = ++lastRef;
      const giveUp = () => settle({error: failure('offline')});
      const deadline = setTimeout(giveUp, ANSWER_WITHIN_MS);
      const listening = [
        on('ack', (ack) => ack.ref === ref && settle(ack)),
        on('down', giveUp),
      ];
      function settle({result, error}) {
        clearTimeout(deadline);
        listening.forEach((stopListening) => stopListening());
        if (error) reject(error);
        else resolve(result);
      }
      if (!send(event, data, ref)) giveUp();
    });

  return {
    on,
    send,
    request,
    drop,
    /** Connects now, or checks that an open connection is still alive. */
    wake() {
      reconnect.reset();
      if (isOpen()) ping();
      else connect();
    },
    stop() {
      stopped = true;
      reconnect.reset();
      drop();
    },
  };
}
