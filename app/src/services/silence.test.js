import '../assets/translations';
import {createRequester} from './request';
import {createSocket} from './socket';

const origin = 'http://127.0.0.1';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow server counts as offline, and a silent one times out', async () => {
  const onReachable = jest.fn();
  const fetch = (_url, {signal}) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const failed = jest.fn();
  createRequester({fetch, origin, onReachable})
    .request({path: '/me'})
    .catch(failed);

  await jest.advanceTimersByTimeAsync(8_000);
  expect(onReachable).toHaveBeenCalledWith(false);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(7_000);
  expect(failed).toHaveBeenCalledWith(
    expect.objectContaining({code: 'offline'}),
  );
});

function socketOverFakeWires() {
  const wires = [];
  class Wire {
    readyState = 1;
    sent = [];
    constructor(url) {
      Object.assign(this, {url, openedAt: Date.now()});
      wires.push(this);
    }
    send = (text) => this.sent.push(JSON.parse(text));
    answer = (event) => this.onmessage({data: JSON.stringify({event})});
    close() {}
  }
  const socket = createSocket({WebSocket: Wire, origin, token: 'secret'});
  socket.wake();
  return {socket, wires};
}

test('the token is in the first frame, and a socket that stops answering pings is replaced', async () => {
  const {socket, wires} = socketOverFakeWires();
  const onDown = jest.fn();
  socket.on('down', onDown);
  const [wire] = wires;
  wire.onopen();
  wire.answer('ready');
  expect(wire.url).not.toContain('secret');

  jest.advanceTimersByTime(20_000);
  expect(wire.sent).toEqual([
    {event: 'auth', data: {token: 'secret'}},
    {event: 'ping'},
  ]);
  wire.answer('pong');
  jest.advanceTimersByTime(27_000);
  expect(onDown).not.toHaveBeenCalled();

  const unanswered = socket.request('message', {});
  jest.advanceTimersByTime(1_500);
  await expect(unanswered).rejects.toMatchObject({code: 'offline'});
  expect(onDown).toHaveBeenCalledTimes(1);
  expect(wires).toHaveLength(2);
});

test('reconnection backs off to between 15 and 30 seconds', () => {
  const {wires} = socketOverFakeWires();
  for (let failure = 0; failure < 9; failure++) {
    wires.at(-1).onclose({code: 1006});
    jest.advanceTimersToNextTimer();
  }
  const waits = wires
    .slice(1)
    .map((wire, at) => wire.openedAt - wires[at].openedAt);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(15_000);
  expect(waits.at(-1)).toBeLessThanOrEqual(30_000);
});
