import throttle from 'lodash/throttle.js';

export const EVERY_THERAPIST = 'therapists';

export const REVOKED = 4401;
const CATCH_UP = 1012;
const BURST_MS = 250;
const MOST_UNSENT_BYTES = 4_000_000;

/** This process's open sockets, and the way to those of other processes. */
export class Live {
  #audiences = new Map();
  #latest = new Map();
  relay = null;

  join(socket, account) {
    const isTherapist = account.role === 'therapist';
    const names = [account.id, account.deviceId];
    for (const name of isTherapist ? [...names, EVERY_THERAPIST] : names) {
      const audience = this.#audiences.get(name) ?? new Set();
      this.#audiences.set(name, audience.add(socket));
      socket.once('close', () => {
        audience.delete(socket);
        if (!audience.size) this.#audiences.delete(name);
      });
    }
  }

  /** A frame is `{to, event, data}`, to an account, a device or every therapist. */
  publish(frames) {
    if (!frames.length) return;
    this.deliver(frames);
    this.relay?.send(frames);
  }

  deliver(frames) {
    for (const frame of frames) {
      if (frame.key) {
        const name = `${frame.event} ${frame.key}`;
        // Another process's frame can arrive after a later one of our own.
        if (this.#latest.get(name)?.data.version > frame.data.version) continue;
        this.#latest.set(name, frame);
        this.#sendLatest();
      } else {
        this.#send(frame);
      }
    }
  }

  #sendLatest = throttle(() => {
    for (const frame of this.#latest.values()) this.#send(frame);
    this.#latest.clear();
  }, BURST_MS);

  #send({to, event, data}) {
    const audience = this.#audiences.get(to);
    if (!audience) return;
    const text = JSON.stringify({event, data});
    for (const socket of audience) {
      if (event === 'revoked') socket.close(REVOKED, 'Sign in to continue.');
      else if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else socket.send(text);
    }
  }

  /** After frames may have been lost: clients reconnect and fetch what they missed. */
  dropAll() {
    for (const audience of this.#audiences.values()) {
      for (const socket of audience) socket.close(CATCH_UP);
    }
  }
}
