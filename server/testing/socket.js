import {once} from 'node:events';
import WebSocket from 'ws';
import {until} from './until.js';

/** A signed-in socket that keeps every frame that it receives. */
export async function openSocket(origin, token) {
  const socket = new WebSocket(`${origin.replace(/^http/, 'ws')}/api/socket`);
  const frames = [];
  const taken = new Set();
  let refs = 0;
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  const send = (event, data, ref) =>
    socket.send(JSON.stringify({event, data, ref}));

  /** The data of the next such frame that no earlier call has returned. */
  async function next(event, matches = () => true) {
    const frame = await until(() =>
      frames.find((f) => f.event === event && !taken.has(f) && matches(f.data)),
    );
    taken.add(frame);
    return frame.data;
  }

  await once(socket, 'open');
  send('auth', {token});
  await Promise.race([once(socket, 'message'), closed]);
  return {
    raw: socket,
    frames,
    /** Resolves with the close code. */
    closed,
    send,
    next,
    /** Sends a frame, and resolves with its `{result}` or `{error}`. */
    ask(event, data) {
      const ref = ++refs;
      send(event, data, ref);
      return next('ack', (ack) => ack.ref === ref);
    },
    close: () => socket.close(),
  };
}
