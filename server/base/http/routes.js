import memoize from 'lodash/memoize.js';
import {z} from 'zod';
import {authenticate} from '../tokens/devices.js';
import {checkRole, readerOf, writerOf} from '../requests/call.js';
import {accountOfLink} from '../tokens/links.js';
import {invalid, notFound} from '../core/errors.js';
import {parseOrRefuse} from '../core/input.js';
import {awaitRoomForBody, endOf} from './memory-bounds.js';

const idempotencyKeyOf = ({headers, account}) => {
  const key = account && headers['idempotency-key'];
  if (key?.length > 200) {
    throw invalid({'Idempotency-Key': 'Use at most 200 characters.'});
  }
  return key;
};

// It runs before the body is read, so that a stranger's upload costs nothing.
const admit = (services, route) => async (request, reply) => {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  request.account =
    route.linkable && request.query.link
      ? await accountOfLink(services, request.url)
      : await authenticate(services, token);
  checkRole(route, request.account);
  await awaitRoomForBody(services, request, reply);
};

function callOf(route, request, reply) {
  const {account, params} = request;
  if (Object.values(params).some((value) => value.includes('\0'))) {
    throw notFound();
  }
  return {
    account,
    params,
    request,
    reply,
    answerEnded: () => endOf(reply),
    idempotencyKey: idempotencyKeyOf(request),
    // A group's calls can run twice, and bad input must be refused both times.
    readInput: memoize(() => ({
      query: route.query && parseOrRefuse(route.query, request.query),
      body:
        route.body &&
        parseOrRefuse(route.body, request.body ?? {}, route.limits),
    })),
  };
}

const documentation = ({summary, role, path, query, body}) => ({
  summary,
  description: `For: ${[role].flat().join(', ')}.`,
  tags: [path.split('/')[1]],
  security: role === 'guest' ? [] : [{token: []}],
  params: z.object(
    Object.fromEntries(
      (path.match(/(?<=:)\w+/g) ?? []).map((name) => [name, z.string()]),
    ),
  ),
  ...(query && {querystring: query}),
  ...(body && {body}),
});

/** Mounts the features' routes under /api. */
export function mountRoutes(app, services) {
  app.decorateRequest('account', null);
  for (const route of services.registry.routes) {
    const run = (route.method === 'GET' ? readerOf : writerOf)(services, route);
    app.route({
      method: route.method,
      url: `/api${route.path}`,
      schema: documentation(route),
      bodyLimit: route.limits?.bytes,
      compress: route.compressed ? {encodings: ['gzip']} : false,
      onRequest: route.role === 'guest' ? [] : admit(services, route),
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const answer = await run(callOf(route, request, reply));
        return answer === undefined ? reply.code(204).send() : answer;
      },
    });
  }
}
