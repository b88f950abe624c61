import {isInBackground} from '../device/backgroundFetch';
import * as ciphers from '../device/cipher';
import * as keychain from '../device/keychain';
import {serverAddress} from '../device/serverAddress';
import {openStorage} from '../device/storage';
import {deviceTimeZone} from '../device/timeZone';

/** All that the store takes from the device. Tests pass their own, to cut the network or kill the app. */
export const thisDevice = () => ({
  ciphers,
  keychain,
  openStorage,
  serverAddress,
  deviceTimeZone,
  isInBackground,
  now: () => Date.now(),
  fetch: (url, options) => fetch(url, options),
  WebSocket,
});
