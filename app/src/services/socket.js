import {retrying} from '../utils/scheduling';

const PING_AFTER_MS = 20_000;
const ANSWER_WITHIN_MS = 8_000;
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
  let timer;

  const emit = (event, data) =>
    [...(listeners.get(event) ?? [])].forEach((listener) => listener(data));

  const write = (event, data) => wire.send(JSON.stringify({event, data}));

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
    if (stopped) return;
    reconnect.later();
    if (!ready) return;
    ready = false;
    emit('down');
  }

  return {
    drop,
    /** Connects now, or checks that an open connection is still alive. */
    wake: () => (ready && wire?.readyState === 1 ? ping() : connect()),
    send(event, data) {
      if (!ready || wire?.readyState !== 1) return false;
      write(event, data);
      return true;
    },
    on(event, listener) {
      if (!listeners.has(event)) listeners.set(event, new Set());
      listeners.get(event).add(listener);
      return () => {
        listeners.get(event).delete(listener);
      };
    },
    stop() {
      stopped = true;
      reconnect.reset();
      drop();
    },
  };
}
