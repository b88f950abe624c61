import {Readable} from 'node:stream';
import {AwsClient} from 'aws4fetch';

export function s3Storage({url, ...credentials}) {
  const client = new AwsClient({...credentials, service: 's3', retries: 2});
  async function send(key, request) {
    const response = await client
      .fetch(`${url}/${key}`, {...request, redirect: 'error'})
      .catch((error) => Promise.reject(error.cause ?? error));
    if (response.ok) return response;
    await response.body?.cancel();
    const code = `S3_${response.status}`;
    throw Object.assign(new Error(`The store answered ${code}.`), {code});
  }
  return {
    put: (key, body) => send(key, {method: 'PUT', body}),
    remove: (key) => send(key, {method: 'DELETE'}),
    async get(key, range) {
      const headers = range ? {range: `bytes=${range.start}-${range.end}`} : {};
      return Readable.fromWeb((await send(key, {headers})).body);
    },
  };
}
