import {existsSync} from 'node:fs';
import {inProcessClient, operatorToken} from '../client/in-process.js';
import {OperatorError} from '../core/operator-error.js';
import {readSettings} from '../core/settings.js';
import {sqlitePath} from '../db/index.js';
import {openServer} from '../server.js';

/** The settings of a command that works on a database that exists already. */
export function existingInstallation(command) {
  const settings = readSettings(process.env, command.optsWithGlobals());
  if (!settings.databaseUrl && !existsSync(sqlitePath(settings.dataDir))) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}. Name its folder with --data, or start the server once.`,
    );
  }
  return settings;
}

/**
 * Makes a Commander action of `action({services, reviewer}, ...arguments,
 * options)`. `reviewer` calls the routes, so their rules hold here too.
 */
export const onDatabase =
  (action) =>
  async (...parameters) => {
    const settings = existingInstallation(parameters.at(-1));
    const {app, services, close} = await openServer(settings, {
      isCommand: true,
    });
    const reviewer = inProcessClient(app, await operatorToken(services));
    try {
      await action({services, reviewer}, ...parameters);
    } finally {
      await reviewer.post('/auth/sign-out');
      await close();
    }
  };
