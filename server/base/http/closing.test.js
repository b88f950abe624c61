import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {startTestServer} from '../../testing/server.js';
import {until} from '../../testing/until.js';

// Far less than the 72 seconds for which a connection is kept alive.
const timeout = 30_000;

test(
  'closing answers a call under way, and waits for no idle connection',
  {timeout},
  async () => {
    const server = await startTestServer();
    const {hostname, port} = new URL(server.origin);
    const [silent, calling] = [
      connect(port, hostname),
      connect(port, hostname),
    ];
    calling.write(
      'POST /api/stand-in/reviewer HTTP/1.1\r\nHost: here\r\nExpect: 100-continue\r\n' +
        'Content-Type: application/json\r\nContent-Length: 2\r\n\r\n',
    );
    await once(calling, 'data');
    const answer = text(calling);
    silent.resume();

    const stopped = server.stop();
    await until(() => silent.closed);
    calling.write('{}');
    assert.match(await answer, /^HTTP\/1.1 20\d.*"token"/s);
    await stopped;
  },
);
