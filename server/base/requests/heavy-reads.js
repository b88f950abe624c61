// What runs on the side thread.
import {open, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {parentPort, workerData} from 'node:worker_threads';
import pick from 'lodash/pick.js';
import {newId} from '../core/ids.js';
import {createRegistry} from '../core/registry.js';
import {openDatabase} from '../db/index.js';
import {openStorage} from '../storage/storage.js';
import {Context} from './context.js';
import {HEAVY_AT_ONCE} from './side-thread.js';

const ERROR_FIELDS = ['name', 'status', 'code', 'message', 'details', 'stack'];

/** The part of Fastify's reply that a heavy handler may use. */
function replyInto(headers) {
  const reply = {
    header(name, value) {
      headers[name] = value;
      return reply;
    },
    type: (type) => reply.header('content-type', type),
  };
  return reply;
}

/** A slow reader then holds neither memory nor the database. The file has no name, so a crash leaves nothing. */
async function spool(chunks, folder) {
  const path = join(folder, newId());
  const file = await open(path, 'wx+', 0o600);
  try {
    await rm(path);
    await file.writeFile(chunks);
    return file;
  } catch (error) {
    await file.close();
    throw error;
  }
}

async function outcomeOf(services, route, call) {
  const headers = {'content-type': 'application/json; charset=utf-8'};
  const ctx = new Context(services, services.db, {
    ...call,
    reply: replyInto(headers),
  });
  const answer = await route.handle(ctx);
  const text = () =>
    typeof answer === 'string' ? answer : JSON.stringify(answer);
  const body = answer[Symbol.asyncIterator]
    ? {file: await spool(answer, services.settings.dataDir)}
    : {bytes: new TextEncoder().encode(text())};
  return {...body, headers, audited: [...ctx.audited]};
}

/** A handler answers with JSON, a text, or an async iterable of texts or bytes. */
export async function answerHeavyReads(features) {
  const settings = workerData;
  const registry = createRegistry(features);
  const shared = {
    settings,
    registry,
    db: await openDatabase(
      {...settings, databasePoolSize: HEAVY_AT_ONCE},
      {hasTimeLimits: true},
    ),
    storage: await openStorage(settings),
  };
  parentPort.on('message', async ({id, action, call}) => {
    const route = registry.routes.find((each) => each.action === action);
    const services = {...shared, clock: {now: () => call.now}};
    try {
      const outcome = await outcomeOf(services, route, call);
      parentPort.postMessage({id, ...outcome}, [
        outcome.file ?? outcome.bytes.buffer,
      ]);
    } catch (error) {
      parentPort.postMessage({id, error: pick(error, ERROR_FIELDS)});
    }
  });
}
