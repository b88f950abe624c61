import {peopleOn} from '../../server/testing/people';
import {openSocket} from '../../server/testing/socket';

/** A real server on a database of its own. Takes `env`, `now` and `sample`. */
export async function startServer(options) {
  const {origin, database, stop} = await global.startTestServer(options);
  // Made on this side of the sandbox, since Jest compares classes.
  return {
    ...peopleOn(origin),
    socket: ({token}) => openSocket(origin, token),
    database,
    stop,
  };
}
