// One run of the app in the VM's REPL, which is the only way that it takes input.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {setTimeout as pause} from 'node:timers/promises';
import escapeRegExp from 'lodash/escapeRegExp.js';
import {asciiJson, VM, VM_FLAGS} from './program.mjs';

const PATIENCE_MS = 120_000;

const patternOf = (words) =>
  typeof words === 'string' ? `^${escapeRegExp(words)}$` : words.source;

function startVm(source) {
  const vm = spawn(VM, [...VM_FLAGS, '-prompt=', '-prompt2='], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface(vm.stdout)[Symbol.asyncIterator]();
  vm.stdin.on('error', () => {});
  vm.stdin.write(`void (0, eval)(${asciiJson(source)})\n`);
  return {
    async run(code) {
      vm.stdin.write(`void ${code}\n`);
      let value;
      do {
        ({value = 'it ended'} = await lines.next());
        // The REPL's own answer to each line
      } while (value === 'undefined');
      if (!value.startsWith('@')) throw new Error(`The VM failed: ${value}`);
      return JSON.parse(value.slice(1));
    },
    kill: () => Promise.all([once(vm, 'exit'), vm.kill('SIGKILL')]),
  };
}

export function launchApp({platform, source}, world) {
  const vm = startVm(source);
  const record = {messages: [], callCounts: []};
  let lastTurn = Promise.resolve();
  let failure = null;
  let isRunning = true;
  let unanswered = 0;
  let watch = null;
  let timer;

  function inTurn(task) {
    lastTurn = lastTurn
      .then(() => isRunning && !failure && task())
      .catch((error) => {
        failure ??= error;
      });
    return lastTurn;
  }

  const look = async (name, ...inputs) =>
    (await vm.run(`phone.look('${name}', ${asciiJson(inputs)})`)).value;

  async function serve({id, name, inputs}) {
    unanswered += 1;
    try {
      const value = await world.services[name](...inputs);
      await send({type: 'answer', id, value});
    } catch (error) {
      if (isRunning) failure ??= error;
    }
    unanswered -= 1;
  }

  const send = (content) =>
    inTurn(async () => {
      const message = {...content, now: Date.now()};
      const {calls, errors, due} = await vm.run(
        `phone.receive(${asciiJson(JSON.stringify(message))})`,
      );
      if (errors.length) throw new Error(errors.join('\n'));
      record.messages.push(message);
      record.callCounts.push(calls.length);
      calls.forEach(serve);
      clearTimeout(timer);
      if (due) timer = setTimeout(send, due - Date.now(), {type: 'tick'});
      if (watch && !watch.seenAt && (await look('shows', watch.pattern))) {
        watch.seenAt = record.messages.length;
      }
    });

  async function orFail(turn) {
    const value = await turn;
    if (failure) throw failure;
    return value;
  }

  const ask = (name, ...inputs) => orFail(inTurn(() => look(name, ...inputs)));
  const act = (name, ...inputs) => orFail(send({type: 'action', name, inputs}));

  async function until(what, condition, patience = PATIENCE_MS) {
    for (const end = Date.now() + patience; Date.now() < end;) {
      if (await orFail(condition())) return;
      await pause(30);
    }
    const words = (await ask('words')).join(' | ');
    throw new Error(`Gave up waiting for ${what}. On the screen: ${words}`);
  }

  const shows = (words) => ask('shows', patternOf(words));
  const see = (words) => until(words, () => shows(words));

  return {
    record,
    ask,
    act,
    shows,
    see,
    until,
    start() {
      world.emit = (name, payload) => {
        send({type: 'event', name, payload});
      };
      return orFail(send({type: 'launch', platform}));
    },
    seeNo: (words) => until(`no ${words}`, async () => !(await shows(words))),
    tap: (words) => see(words).then(() => act('tap', patternOf(words))),
    fill: (words, text) =>
      see(words).then(() => act('fill', patternOf(words), text)),
    /** Waits until the app has asked the disk and the server for nothing for a while. */
    settle: (quietMs = 100, patience = PATIENCE_MS) =>
      until(
        'quiet',
        async () => {
          const from = record.callCounts.length;
          await pause(quietMs);
          await lastTurn;
          return (
            unanswered === 0 && !record.callCounts.slice(from).some(Boolean)
          );
        },
        patience,
      ),
    /** Does `action`, and gives how many messages there had been when the words showed. */
    async span(action, words) {
      if (record.messages.length && (await shows(words))) {
        throw new Error(`${words} shows before the action.`);
      }
      watch = {pattern: patternOf(words)};
      await action();
      await until(words, () => watch.seenAt);
      const to = watch.seenAt;
      watch = null;
      return to;
    },
    setOffline(isOffline) {
      world.isOffline = isOffline;
      if (isOffline) world.dropSockets();
      const payload = {
        type: isOffline ? 'none' : 'wifi',
        isConnected: !isOffline,
      };
      return orFail(
        send({type: 'event', name: 'netInfo.networkStatusDidChange', payload}),
      );
    },
    /** With no warning, as the system ends an app. */
    async kill() {
      isRunning = false;
      await lastTurn;
      clearTimeout(timer);
      world.dropSockets();
      await vm.kill();
    },
  };
}

/** Gives `walk` an app that has yet to start, ends it afterwards, and returns its record. */
export async function withApp(program, world, walk) {
  const app = launchApp(program, world);
  await walk(app).finally(app.kill);
  return app.record;
}

export async function signIn(app, {email, password}) {
  await app.fill('E-mail', email);
  await app.fill('Password', password);
  await app.tap('Sign in');
  await app.seeNo('Password');
}
