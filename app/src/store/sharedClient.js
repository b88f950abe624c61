// The screens and the background check can run at once. Two clients would overwrite each other's outbox.
import {releaseAllPickedFiles} from '../device/pickedFiles';
import {createClient} from './client';
import {thisDevice} from './thisDevice';

let shared = null;
let lastStop = Promise.resolve();

function openClient() {
  const client = createClient(thisDevice());
  client.onSignOut(releaseAllPickedFiles);
  return {client, holders: 0, afterLastStop: lastStop};
}

/** Gives the app's one `client`, a promise that it has `started`, and `release()`. The last release stops it. */
export function holdClient() {
  const held = (shared ??= openClient());
  const {client} = held;
  held.holders += 1;
  const started = held.afterLastStop.then(client.start);
  return {
    client,
    started,
    release() {
      held.holders -= 1;
      if (held.holders > 0) return;
      shared = null;
      lastStop = started.then(client.stop).catch(() => {});
    },
  };
}

/** Resolves when the last client that was released has written everything down. */
export const whenClientStopped = () => lastStop;
