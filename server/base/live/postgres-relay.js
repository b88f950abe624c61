// Carries socket frames between processes by LISTEN and NOTIFY.
import {Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import {TIME_LIMITS} from '../db/time-limits.js';

const CHANNEL = 'remote_rehab_frames';
const RETRY_MS = 500;
const HEARTBEAT_MS = 2000;
// A frozen listener would keep PostgreSQL from clearing its queue of notifications.
const END_WHEN_SILENT = `select set_config(name, '30s', false) from pg_settings
  where name = 'idle_session_timeout'`;
const PAUSE_MS = 20;
const MOST_WAITING = 100_000;
// A payload must stay under 8,000 bytes.
const PIECES = /.{1,7900}/g;

/** One transaction's notifications arrive together and in order. */
const piecesOf = (frames) =>
  Buffer.from(JSON.stringify(frames))
    .toString('base64')
    .match(PIECES)
    .map((piece, index, all) => `${all.length - index} ${piece}`);

function reassemble(client, deliver) {
  let pieces = '';
  client.on('notification', ({processId, payload}) => {
    if (processId === client.ownProcessId) return;
    const [remaining, piece] = payload.split(' ');
    pieces += piece;
    if (remaining !== '1') return;
    deliver(JSON.parse(Buffer.from(pieces, 'base64')));
    pieces = '';
  });
}

/** Ends a connection unless the function returned is called now and then. */
function endWhenUnheard(socket) {
  const silence = Object.assign(new Error('No answer.'), {code: 'ETIMEDOUT'});
  const timer = setTimeout(
    () => socket.destroy(silence),
    TIME_LIMITS.connectMs,
  );
  socket.once('close', () => clearTimeout(timer));
  return () => timer.refresh();
}

export async function postgresRelay({settings, live, logError}) {
  let client = null;
  let noteAnswer;
  let isClosed = false;
  let waiting = [];
  let sending = null;

  async function connect() {
    const socket = new Socket();
    const next = new pg.Client({
      connectionString: settings.databaseUrl,
      stream: () => socket,
    });
    next.on('error', (error) => logError(error, 'frame relay'));
    const heard = endWhenUnheard(socket);
    try {
      await next.connect();
      const {rows} = await next.query('select pg_backend_pid() as id');
      next.ownProcessId = rows[0].id;
      reassemble(next, (frames) => live.deliver(frames));
      await next.query(END_WHEN_SILENT);
      await next.query(`listen ${CHANNEL}`);
    } catch (error) {
      socket.destroy();
      throw error;
    }
    next.once('end', reconnect);
    client = next;
    noteAnswer = heard;
  }

  async function reconnect() {
    client = null;
    while (!client && !isClosed) await connect().catch(() => sleep(RETRY_MS));
    if (isClosed) return client?.end();
    live.dropAll();
    send([]);
  }

  // With nothing to say, it still asks, to learn that the connection lives.
  const say = (frames) =>
    frames.length
      ? client.query('select pg_notify($1, unnest($2::text[]))', [
          CHANNEL,
          piecesOf(frames),
        ])
      : client.query(`listen ${CHANNEL}`);

  // What gathers during one statement and the pause after it goes out in the next.
  async function drain() {
    do {
      const frames = waiting.splice(0);
      try {
        await say(frames);
      } catch (error) {
        logError(error, 'frame relay');
        // They go again once the connection is back.
        waiting = frames.concat(waiting);
        return;
      }
      noteAnswer();
      await sleep(PAUSE_MS);
    } while (waiting.length && client);
  }

  function send(frames) {
    for (const frame of frames) waiting.push(frame);
    waiting.splice(0, waiting.length - MOST_WAITING);
    if (client && !isClosed)
      sending ??= drain().finally(() => (sending = null));
  }

  await connect();
  const heartbeat = setInterval(() => send([]), HEARTBEAT_MS);
  return {
    send,
    async close() {
      clearInterval(heartbeat);
      isClosed = true;
      await sending;
      await client?.end();
    },
  };
}
