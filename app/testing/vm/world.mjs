// What lies outside the VM: a disk and a keychain that outlast a restart, and the way to the server.
import WebSocket from 'ws';
import {BUILT_FOR} from '../../scripts/releaseBundle.mjs';

export function createWorld(origin) {
  const databases = {};
  const secrets = new Map();
  const sockets = new Map();
  const rowsOf = (name) => (databases[name] ??= new Map());

  function addressOf(url) {
    const {host, pathname, search} = new URL(url);
    if (host !== new URL(BUILT_FOR).host) {
      throw new Error(`The app asked another host: ${url}`);
    }
    return origin + pathname + search;
  }

  async function request({method, url, headers, data}) {
    const address = addressOf(url);
    if (world.isOffline) return null;
    const response = await fetch(address, {method, headers, body: data.string});
    const type = response.headers.get('content-type');
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      ...(type?.startsWith('image/')
        ? {dataUri: `data:${type};base64,${bytes.toString('base64')}`}
        : {text: bytes.toString()}),
    };
  }

  function openSocket(id, url) {
    const {emit} = world;
    if (world.isOffline) return emit('websocketFailed', {id});
    const socket = new WebSocket(addressOf(url));
    sockets.set(id, socket);
    socket.on('open', () => emit('websocketOpen', {id}));
    socket.on('message', (text) =>
      emit('websocketMessage', {id, type: 'text', data: String(text)}),
    );
    socket.on('close', (code) => emit('websocketClosed', {id, code}));
    socket.on('error', () => {});
  }

  const world = {
    isOffline: false,
    /** Set by the app that is running. */
    emit: null,
    dropSockets: () => sockets.forEach((socket) => socket.terminate()),
    services: {
      fetch: request,
      openSocket,
      sendOnSocket: (id, text) => sockets.get(id)?.send(text),
      closeSocket: (id) => sockets.get(id)?.close(),

      getValues: (name, keys) =>
        keys.map((key) => ({key, value: rowsOf(name).get(key) ?? null})),
      setValues: (name, rows) =>
        rows.forEach(({key, value}) => rowsOf(name).set(key, value)),
      removeValues: (name, keys) =>
        keys.forEach((key) => rowsOf(name).delete(key)),
      getKeys: (name) => [...rowsOf(name).keys()],
      clearStorage: (name) => rowsOf(name).clear(),

      readSecret: ({service}) => secrets.get(service) ?? false,
      writeSecret: ({service}, username, password) =>
        Boolean(secrets.set(service, {username, password})),
      removeSecret: ({service}) => secrets.delete(service),
    },
  };
  return world;
}
