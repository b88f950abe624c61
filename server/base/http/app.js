import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {mountSocket} from './socket.js';
import {renderRefusal} from '../print/index.js';
import {toApiError} from './error-answer.js';
import {ApiError, notFound, tooLarge} from '../core/errors.js';
import {BODY_LIMITS} from '../core/input.js';
import {dropIdleConnectionsOnClose} from './closing.js';
import {boundUnreadAnswers} from './memory-bounds.js';
import {refuseOldApps} from './old-apps.js';
import {mountRoutes} from './routes.js';

const manifest = JSON.parse(
  readFileSync(new URL('../../../package.json', import.meta.url)),
);
const BROWSER_APP = fileURLToPath(
  new URL('../../../app/dist', import.meta.url),
);

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      connectSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      mediaSrc: ["'self'", 'blob:', 'https:'],
      // react-native-web writes its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
    },
  },
};

// Fastify gets schemas only for the OpenAPI document; routes.js applies them.
// Naming both compilers keeps it from loading its own.
const UNUSED_SCHEMAS = {
  compilersFactory: {
    buildValidator: () => () => () => true,
    buildSerializer: () => () => JSON.stringify,
  },
};

function answerErrors(app, services) {
  app.setErrorHandler((thrown, request, reply) => {
    const {url, bodyLimit} = request.routeOptions;
    const error =
      thrown.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
        ? tooLarge(`A JSON body may be at most ${bodyLimit / 1_000_000} MB.`)
        : toApiError(services, thrown, `${request.method} ${url}`);
    if (error.details?.retryAfter) {
      reply.header('retry-after', error.details.retryAfter);
    }
    reply.code(error.status);
    if (request.query?.link && request.headers.accept?.includes('text/html')) {
      reply.send(renderRefusal(reply, error));
    } else {
      reply.type('application/json').send({error});
    }
  });
  app.setNotFoundHandler(() => {
    throw notFound('There is no such address.');
  });
}

// Many clients name a type, often a form's, even when they send no body.
function acceptEmptyBodies(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => (body ? parse(request, body, done) : done(null)),
  );
  app.addContentTypeParser('*', {parseAs: 'string'}, (_request, body, done) =>
    done(
      body
        ? new ApiError(415, 'invalid', 'Send the body as application/json.')
        : null,
    ),
  );
}

async function describeApi(app) {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Remote Rehab', version: manifest.version},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
  });
  app.get('/api/openapi.json', {schema: {hide: true}}, () => app.swagger());
}

async function serveBrowserApp(app, root = BROWSER_APP) {
  if (!existsSync(root)) return;
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    // The name of an asset holds a hash of its content. The app stores no file that a proxy has changed.
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        path.startsWith(join(root, 'assets'))
          ? 'public, max-age=31536000, immutable, no-transform'
          : 'no-cache, no-transform',
      ),
  });
}

export async function buildApp(services) {
  const {tls, trustedProxies, browserAppDir} = services.settings;
  const app = Fastify({
    schemaController: UNUSED_SCHEMAS,
    bodyLimit: BODY_LIMITS.bytes,
    // A client that neither sends nor reads gives up its turns and its answer.
    connectionTimeout: 2 * 60_000,
    // Long enough for a lesson video, and still an end to a stalled upload.
    requestTimeout: 60 * 60_000,
    trustProxy: trustedProxies ?? false,
    https: tls
      ? {cert: readFileSync(tls.cert), key: readFileSync(tls.key)}
      : null,
    frameworkErrors: (_error, _request, reply) =>
      reply.code(404).send({error: notFound('There is no such address.')}),
  });
  answerErrors(app, services);
  acceptEmptyBodies(app);
  app.addHook('onRequest', refuseOldApps);
  boundUnreadAnswers(app);
  dropIdleConnectionsOnClose(app);
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(multipart);
  await app.register(compress, {global: false});
  await describeApi(app);
  await mountSocket(app, services);
  mountRoutes(app, services);
  await serveBrowserApp(app, browserAppDir);
  return app;
}
