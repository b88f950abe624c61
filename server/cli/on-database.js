import {inProcessClient, operatorToken} from '../client/in-process.js';
import {readSettings} from '../base/core/settings.js';
import {requireDatabase} from '../base/db/index.js';
import {openServer} from '../server.js';

/**
 * Makes a Commander action of `action({services, reviewer}, ...arguments,
 * options)`. `reviewer` calls the routes, so their rules hold here too.
 */
export const onDatabase =
  (action) =>
  async (...parameters) => {
    const options = parameters.at(-1).optsWithGlobals();
    const settings = readSettings(process.env, options);
    requireDatabase(settings);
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
