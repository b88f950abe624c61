import websocket from '@fastify/websocket';
import memoize from 'lodash/memoize.js';
import {z} from 'zod';
import {authenticate} from '../tokens/devices.js';
import {checkRole, writerOf} from '../requests/call.js';
import {Context} from '../requests/context.js';
import {throttle} from '../requests/tries.js';
import {toApiError} from './error-answer.js';
import {invalid} from '../core/errors.js';
import {parseOrRefuse} from '../core/input.js';
import {REVOKED} from '../live/live.js';

const LARGEST_FRAME = 128 * 1024;
const AUTH_WITHIN_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const MOST_WAITING_FRAMES = 500;
const FRAME_LIMIT = {name: 'frames', most: 1200, minutes: 1};
// Frames are counted in lots, so that most cost no write.
const FRAMES_PER_COUNT = 50;
const BROKE_POLICY = 1008;
const TRY_LATER = 1013;

const frameSchema = z.object({
  event: z.string().max(40),
  data: z.looseObject({}).default({}),
  ref: z.union([z.string().max(100), z.number()]).optional(),
});

function readFrame(bytes) {
  try {
    return frameSchema.parse(JSON.parse(bytes));
  } catch {
    throw invalid({frame: 'Send JSON of the form {event, data}.'});
  }
}

function converse(services, writerFor, socket) {
  let token = null;
  let accountId = null;
  let received = 0;
  const send = (event, data = {}) => socket.send(JSON.stringify({event, data}));
  const deadline = setTimeout(() => socket.close(TRY_LATER), AUTH_WITHIN_MS);
  socket.once('close', () => clearTimeout(deadline));

  async function signIn({event, data}) {
    const offered = event === 'auth' ? z.string().safeParse(data.token) : {};
    const account = await authenticate(services, offered.data);
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(deadline);
    token = offered.data;
    accountId = account.id;
    services.live.join(socket, account);
    send('ready');
  }

  async function act({event, data, ref}) {
    const action = services.registry.socketEvents.get(event);
    if (!action) throw invalid({event: 'There is no such event.'});
    const account = await authenticate(services, token);
    checkRole(action, account);
    const body = parseOrRefuse(action.data, data);
    const params = {id: body[action.idField ?? 'id']};
    const call = {account, params, readInput: () => ({body})};
    const result = await writerFor(action)(call);
    if (ref !== undefined) send('ack', {ref, result});
  }

  return async (bytes) => {
    let frame;
    try {
      if (token && ++received % FRAMES_PER_COUNT === 0) {
        const ctx = new Context(services, services.db);
        await throttle(ctx, FRAME_LIMIT, accountId, FRAMES_PER_COUNT);
      }
      frame = readFrame(bytes);
      if (!token) await signIn(frame);
      else if (frame.event === 'ping') send('pong');
      else await act(frame);
    } catch (thrown) {
      const error = toApiError(services, thrown, 'socket');
      if (error.status === 401) socket.close(REVOKED, error.message);
      else if (error.status === 429) socket.close(BROKE_POLICY, error.message);
      else if (!token) socket.close(TRY_LATER);
      else if (frame?.ref === undefined) send('error', error);
      else send('ack', {ref: frame.ref, error});
    }
  };
}

/** Handles a socket's frames one at a time, in the order they came. */
function receiveInOrder(socket, handle) {
  let turn = Promise.resolve();
  let waiting = 0;
  socket.on('message', (bytes) => {
    if (++waiting > MOST_WAITING_FRAMES) return socket.terminate();
    turn = turn.then(() => handle(bytes)).then(() => waiting--);
  });
}

function dropSilentSockets(app) {
  const silent = new WeakSet();
  app.websocketServer.on('connection', (socket) =>
    socket.on('pong', () => silent.delete(socket)),
  );
  const timer = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

export async function mountSocket(app, services) {
  await app.register(websocket, {
    options: {maxPayload: LARGEST_FRAME, closeTimeout: 2000},
  });
  dropSilentSockets(app);
  const writerFor = memoize((action) => writerOf(services, action));
  app.get('/api/socket', {websocket: true, schema: {hide: true}}, (socket) =>
    receiveInOrder(socket, converse(services, writerFor, socket)),
  );
}
