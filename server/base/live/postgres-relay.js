// Carries socket frames between processes by LISTEN and NOTIFY.
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'remote_rehab_frames';
const RETRY_MS = 500;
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

export async function postgresRelay({settings, live, logError}) {
  let client = null;
  let isClosed = false;
  let waiting = [];
  let sending = Promise.resolve();

  async function connect() {
    const next = new pg.Client({
      connectionString: settings.databaseUrl,
      keepAlive: true,
    });
    next.on('error', (error) => logError(error, 'frame relay'));
    await next.connect();
    const {rows} = await next.query('select pg_backend_pid() as id');
    next.ownProcessId = rows[0].id;
    reassemble(next, (frames) => live.deliver(frames));
    await next.query(`listen ${CHANNEL}`);
    next.once('end', reconnect);
    client = next;
  }

  async function reconnect() {
    client = null;
    while (!client && !isClosed) await connect().catch(() => sleep(RETRY_MS));
    if (isClosed) return client?.end();
    live.dropAll();
    send([]);
  }

  // What gathers during one statement and the pause after it goes out in the next.
  async function notify() {
    if (!waiting.length || !client || isClosed) return;
    const frames = waiting.splice(0);
    try {
      const values = [CHANNEL, piecesOf(frames)];
      await client.query('select pg_notify($1, unnest($2::text[]))', values);
      await sleep(PAUSE_MS);
    } catch (error) {
      logError(error, 'frame relay');
      // They go again once the connection is back.
      waiting = frames.concat(waiting);
    }
  }

  function send(frames) {
    waiting = waiting.concat(frames).slice(-MOST_WAITING);
    sending = sending.then(notify);
  }

  await connect();
  return {
    send,
    async close() {
      await sending;
      isClosed = true;
      await sending;
      await client?.end();
    },
  };
}
