import {failure, isVerdict} from '../services/failure';
import {createRequester} from '../services/request';
import {takingTurns} from '../utils/scheduling';
import {createStore} from './createStore';
import {diskOf} from './disk';
import {tokenAsker} from './tokenAsker';
import {openWorkspace} from './workspace';

const SESSION = 'session';

/** Who is signed in on this device. Its state is `{status, expired, deleted, workspace}`. */
export function createClient(device) {
  const {keychain} = device;
  const inTurn = takingTurns();
  const listeners = new Set();
  const signOutWork = new Set();
  let state = {status: 'starting'};
  let session = null;
  // The session whose account may be gone: its deletion is under way, or had no answer.
  let beingDeleted = null;

  const requestAs = (token, options) =>
    createRequester({...device, origin: device.serverAddress(), token}).request(
      options,
    );
  const asGuest = (options) => requestAs(null, options);

  const askForToken = tokenAsker(asGuest);

  function publish(next) {
    state = next;
    listeners.forEach((listener) => listener());
  }

  const saveSession = (value) =>
    keychain.writeSecret(SESSION, JSON.stringify(value));

  async function finishLeaving({account, leaving}) {
    const disk = diskOf(device, account.id);
    if (leaving === 'expired') await disk.wipeCaches();
    else if (leaving !== 'restored') await disk.wipe();
    await keychain.removeSecret(SESSION);
  }

  /**
   * `expired` keeps the account's unsent work for its return, and `restored` its copy
   * too, which shows what the server lost. `signedOut` and `deleted` keep nothing.
   */
  async function leave(leaving) {
    const account = session?.account;
    await Promise.allSettled([...signOutWork].map(async (work) => work()));
    await state.workspace?.close();
    if (account) {
      // Noted first, so that the next start finishes a wipe that a kill cut short.
      await saveSession({account, leaving});
      await finishLeaving({account, leaving});
    } else {
      await keychain.removeSecret(SESSION);
    }
    session = null;
    publish({
      status: 'signedOut',
      expired: leaving === 'expired' || leaving === 'restored',
      deleted: leaving === 'deleted',
    });
  }

  /** A storage fault changes nothing on disk, and can be tried again. */
  const orFail = (task) =>
    inTurn(() => task().catch(() => publish({status: 'failed'})));

  async function enter() {
    const entered = session;
    const workspace = await openWorkspace({
      device,
      session,
      vaults: await diskOf(device, session.account.id).openVaults(),
      // Nobody is signed out in the background. The first request in the foreground does it.
      onRevoked: ({isRestored}) =>
        device.isInBackground() ||
        orFail(async () => {
          if (session !== entered) return;
          if (beingDeleted === entered) return leave('deleted');
          return leave(isRestored ? 'restored' : 'expired');
        }),
    });
    publish({status: 'signedIn', workspace});
    // The saved list is drawn first.
    setTimeout(() => state.workspace === workspace && workspace.wake());
  }

  async function resume() {
    if (state.status === 'signedIn') return;
    session = JSON.parse(await keychain.readSecret(SESSION));
    // On iOS the keychain outlives a reinstall, and the files do not.
    if (session && !(await diskOf(device, session.account.id).exists())) {
      // On a locked phone they may only be out of reach.
      if (device.isInBackground()) return;
      session.leaving = 'signedOut';
    }
    if (session && !session.leaving) return enter();
    if (session) await finishLeaving(session);
    session = null;
    publish({status: 'signedOut'});
  }

  const listenIn = (set) => (listener) => {
    set.add(listener);
    return () => {
      set.delete(listener);
    };
  };

  return {
    guestStore: createStore({request: asGuest, writeOnline: asGuest}),
    getState: () => state,
    subscribe: listenIn(listeners),
    onSignOut: listenIn(signOutWork),
    start: () => orFail(resume),
    stop: () =>
      inTurn(async () => {
        await state.workspace?.close();
        state = {status: 'starting'};
      }),
    async signIn(path, fields) {
      const body = {timeZone: device.deviceTimeZone(), ...fields};
      const {token, account} = await askForToken(path, body);
      if (account.role !== 'therapist') throw failure('notTherapist', 403);
      await orFail(async () => {
        if (state.status === 'signedIn') return;
        await diskOf(device, account.id).create();
        await saveSession({token, account});
        session = {token, account};
        await enter();
      });
    },
    async deleteAccount(body) {
      const asking = (beingDeleted = session);
      const deletion = {method: 'POST', path: '/me/deletion', body};
      await requestAs(asking.token, deletion).catch((error) => {
        if (isVerdict(error)) beingDeleted = null;
        throw error;
      });
      await orFail(async () => session === asking && leave('deleted'));
    },
    async signOut() {
      const token = session?.token;
      await orFail(() => leave('signedOut'));
      if (!token) return;
      // Offline this fails, and the token, which the device has forgotten, runs out by itself.
      await requestAs(token, {method: 'POST', path: '/auth/sign-out'}).catch(
        () => {},
      );
    },
  };
}
