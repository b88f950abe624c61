import NetInfo from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';

const sockets = new Set();
let isOffline = false;
let losing = null;
let holding = null;

const noNetwork = () => Promise.reject(new TypeError('Network request failed'));

function fetchOrLose(url, options) {
  if (isOffline) return noNetwork();
  if (holding && url.split('?')[0].endsWith(holding.path))
    return holding.keep(fetch(url, options));
  if (!losing || options.method === 'GET') return fetch(url, options);
  return losing.arrives ? fetch(url, options).then(noNetwork) : noNetwork();
}

export const appNetwork = {
  fetch: fetchOrLose,
  WebSocket: class extends WebSocket {
    constructor(...parameters) {
      super(...parameters);
      sockets.add(this);
      this.on('error', () => {});
      this.on('close', () => sockets.delete(this));
      if (isOffline) this.terminate();
    }
  },
};

export function restoreNetwork() {
  isOffline = false;
  losing = null;
  holding = null;
}

/** Resolves once the server has answered the app's next call of `path`, with a function that lets the answer arrive. */
export const holdNextAnswer = (path) =>
  new Promise((onHeld) => {
    async function keep(answering) {
      holding = null;
      const answer = await answering;
      await new Promise(onHeld);
      return answer;
    }
    holding = {path, keep};
  });

/** Until `restoreNetwork`, the app's writes get no answer. With `arrives`, the server still acts on them. */
export function loseWrites({arrives = false} = {}) {
  losing = {arrives};
}

/** Airplane mode, for the app only. */
export async function setOffline(offline) {
  isOffline = offline;
  await act(async () => {
    if (offline) sockets.forEach((socket) => socket.terminate());
    NetInfo.addEventListener.mock.lastCall?.[0]({isConnected: !offline});
  });
}
