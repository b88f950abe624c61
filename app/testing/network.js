import NetInfo from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';

const sockets = new Set();
let isOffline = false;

export const appNetwork = {
  fetch: (url, options) =>
    isOffline
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(url, options),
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
}

/** Airplane mode, for the app only. */
export async function setOffline(offline) {
  isOffline = offline;
  await act(async () => {
    if (offline) sockets.forEach((socket) => socket.terminate());
    NetInfo.addEventListener.mock.lastCall?.[0]({isConnected: !offline});
  });
}
