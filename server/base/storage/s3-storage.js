import {Readable} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import {AwsClient} from 'aws4fetch';

const RETRY_WAITS_MS = [50, 250, 1000];

export function s3Storage({url, ...credentials}) {
  // Its own retries cover the store's refusals, but not a dropped connection.
  const client = new AwsClient({...credentials, service: 's3', retries: 2});

  async function reach(key, request, [wait, ...waits] = RETRY_WAITS_MS) {
    try {
      return await client.fetch(`${url}/${key}`, {
        ...request,
        redirect: 'error',
      });
    } catch (error) {
      if (!wait) throw error.cause ?? error;
      await sleep(wait);
      return reach(key, request, waits);
    }
  }

  async function send(key, request) {
    const response = await reach(key, request);
    if (response.ok) return response;
    await response.body?.cancel();
    const code = `S3_${response.status}`;
    throw Object.assign(new Error(`The store answered ${code}.`), {code});
  }

  const fetchRange = (key, {start, end = ''}) =>
    send(key, {headers: {range: `bytes=${start}-${end}`}});

  /** A download that breaks off goes on from where it was, as long as each try gains something. */
  async function* bytesOf(response, key, {start = 0, end} = {}) {
    let next = start;
    try {
      for await (const chunk of response.body) {
        next += chunk.length;
        yield chunk;
      }
    } catch (error) {
      if (next === start || !error.cause) throw error;
      const rest = {start: next, end};
      yield* bytesOf(await fetchRange(key, rest), key, rest);
    }
  }

  const put = (key, body) => send(key, {method: 'PUT', body});

  return {
    put,
    replace: put,
    remove: (key) => send(key, {method: 'DELETE'}),
    async get(key, range) {
      const response = await (range ? fetchRange(key, range) : send(key));
      return Readable.from(bytesOf(response, key, range), {objectMode: false});
    },
  };
}
