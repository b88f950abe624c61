// Usage: node forwarder.js <port> <socket file>. A socket file can be reached from any network namespace.
import {connect, createServer} from 'node:net';

const [port, path] = process.argv.slice(2);

createServer((inner) => {
  const outer = connect(path);
  for (const end of [inner, outer]) end.on('error', () => {});
  inner.pipe(outer).pipe(inner);
}).listen(port, '127.0.0.1', () => console.log('listening'));
