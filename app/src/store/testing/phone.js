// A phone for tests of the store: its own disk and keychain, a network that can fail, and a kill switch.
import mapValues from 'lodash/mapValues';
import {newId} from '../../utils/newId';
import {createClient} from '../client';
import {STORAGE_NAMES} from '../disk';
import {selectUnsentEdits} from '../outbox/slice';
import {selectRecord, selectRecords} from '../records/selectors';
import {thisDevice} from '../thisDevice';

const STORAGE_METHODS = [
  ...['getItem', 'getMany', 'getAllKeys'],
  ...['setItem', 'setMany', 'removeMany', 'clear'],
];

class UnpluggedSocket {
  close() {}
}

export async function until(condition) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline;) {
    const result = await condition();
    if (result) return result;
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
  throw new Error(`Gave up waiting for ${condition}`);
}

export function createPhone({origin, socket = false, ...overrides} = {}) {
  const real = thisDevice();
  const serial = newId();
  const onThisPhone = (name) => `${serial}-${name}`;
  let run = null;

  function deviceOf(thisRun) {
    const whileAlive =
      (action) =>
      async (...inputs) => {
        if (thisRun.killed) throw new Error('The app was killed.');
        return action(...inputs);
      };
    const named = (functions) =>
      mapValues({...functions}, (action) =>
        whileAlive((name, ...rest) => action(onThisPhone(name), ...rest)),
      );
    function openStorage(name) {
      const storage = real.openStorage(onThisPhone(name));
      const guarded = (method) => async (input, value) => {
        await phone.beforeStorage({name, method, input});
        return whileAlive(storage[method])(input, value);
      };
      return Object.fromEntries(
        STORAGE_METHODS.map((method) => [method, guarded(method)]),
      );
    }
    return {
      ...real,
      openStorage,
      ciphers: named(real.ciphers),
      keychain: named(real.keychain),
      serverAddress: () => origin,
      WebSocket: socket ? real.WebSocket : UnpluggedSocket,
      fetch: whileAlive((url, options) => phone.network(url, options)),
      deviceTimeZone: () => 'UTC',
      ...overrides,
    };
  }

  const phone = {
    /** Replace these two to inject faults. */
    network: real.fetch,
    beforeStorage() {},

    get client() {
      return run.client;
    },
    get isKilled() {
      return run.killed;
    },
    get status() {
      return run.client.getState().status;
    },
    get workspace() {
      return run.client.getState().workspace;
    },
    get state() {
      return phone.workspace.store.getState();
    },
    record: (kind, id) => selectRecord(phone.state, kind, id),
    records: (kind) => selectRecords(phone.state, kind),
    unsent: () => selectUnsentEdits(phone.state),
    /** An online write, as a mutation makes it. */
    write: (request) =>
      phone.workspace.store.dispatch((_dispatch, _getState, {writeOnline}) =>
        writeOnline(request),
      ),
    async detail(kind, id) {
      await phone.workspace.loadDetail(kind, id);
      return phone.record(kind, id);
    },

    cutNetwork() {
      phone.network = () => Promise.reject(new TypeError('No network.'));
    },
    restoreNetwork() {
      phone.network = real.fetch;
    },
    async start() {
      run = {killed: false};
      run.client = createClient(deviceOf(run));
      await run.client.start();
      return phone;
    },
    /** From this moment nothing reaches the disk or the network. */
    kill() {
      run.killed = true;
      return run.client.stop();
    },
    /** Resolves once a sign-out that has begun is over. */
    idle: () => run.client.start(),
    async restart() {
      await phone.kill();
      await phone.start();
    },
    async signIn({email, password}) {
      await run.client.signIn('/auth/sign-in', {email, password});
      await phone.workspace?.refresh();
      return phone;
    },

    storage: (name) => real.openStorage(onThisPhone(name)),
    secret: (name) => real.keychain.readSecret(onThisPhone(name)),
    cipherOf: ({id}) => real.ciphers.loadCipher(onThisPhone(id)),
    async loseKeychain({id}) {
      await real.keychain.removeSecret(onThisPhone('session'));
      await real.ciphers.destroyKey(onThisPhone(id));
    },
    async rawRows() {
      const rows = {};
      for (const storage of STORAGE_NAMES.map(phone.storage)) {
        Object.assign(rows, await storage.getMany(await storage.getAllKeys()));
      }
      return rows;
    },
  };
  return phone;
}
