import {createDueWork} from './base/requests/due-work.js';
import {isLoopback} from './base/core/loopback.js';
import {OperatorError} from './base/core/operator-error.js';
import {claimSoleServer} from './base/db/sole-server.js';
import {openServices} from './base/requests/services.js';
import {features} from './features/index.js';
import {buildApp} from './base/http/app.js';
import {commandRelay} from './base/live/sqlite-relay.js';

const SIDE_THREAD = new URL('side-thread.js', import.meta.url);

function refusePlainHttp({standIn, host, tls, trustedProxies}) {
  if (standIn || tls || trustedProxies || isLoopback(host)) return;
  throw new OperatorError(
    `Refusing plain HTTP on ${host}. Set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that ends HTTPS in TRUSTED_PROXIES.`,
  );
}

async function openRelay(services, isCommand) {
  if (!services.settings.databaseUrl) {
    return isCommand ? commandRelay(services) : null;
  }
  const {postgresRelay} = await import('./base/live/postgres-relay.js');
  return postgresRelay(services);
}

/** The whole server, which answers in-process calls until it is told to listen. */
export async function openServer(settings, {extras = [], isCommand} = {}) {
  if (!isCommand) refusePlainHttp(settings);
  const letGo = isCommand ? () => {} : await claimSoleServer(settings);
  const services = await openServices(
    settings,
    [...features, ...extras],
    SIDE_THREAD,
  ).catch((error) => {
    letGo();
    throw error;
  });
  const app = await buildApp(services);
  services.live.relay = await openRelay(services, isCommand);
  const dueWork = createDueWork(services);
  return {
    app,
    services,
    dueWork,
    async listen() {
      const {host, port} = settings;
      await app.listen({host, port});
      dueWork.start();
      return app.listeningOrigin;
    },
    /** Finishes what is under way, then lets go of the database. */
    async close() {
      await Promise.all([app.close(), dueWork.stop()]);
      await services.deviceUses
        .store()
        .catch((error) => services.logError(error, 'device uses'));
      await services.live.relay?.close();
      await services.sideThread.close();
      await services.db.destroy();
      letGo();
    },
  };
}
