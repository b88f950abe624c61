import {persistStore} from 'redux-persist';
import {dateIn} from '#domain/calendar.js';
import {api} from '../services/api';
import {failure} from '../services/failure';
import {createRequester} from '../services/request';
import {createSocket} from '../services/socket';
import {followClock} from '../utils/clock';
import {setDisplayZone} from '../utils/format';
import {toldMarksIn} from './background/toldMarks';
import {persistedLists} from './cachedLists';
import {createClock} from './clock';
import {createStore} from './createStore';
import {createDrafts} from './drafts';
import {createOnlineActions} from './onlineActions';
import {createOutbox} from './outbox/outbox';
import {createReplica} from './records/replica';
import {seenPhotos} from './seenPhotos';
import {statusChanged} from './status';
import {createSynchroniser} from './synchroniser';

/**
 * Everything of one signed-in account. Each has its own store and vaults,
 * so an answer that arrives after sign-out has nowhere to land.
 */
export async function openWorkspace({device, session, vaults, onRevoked}) {
  const {account, token} = session;
  const server = {...device, origin: device.serverAddress(), token};
  const requester = createRequester({
    ...server,
    onReachable,
    onRevoked: onUnknownToken,
    onAppTooOld,
  });
  const socket = createSocket(server);
  const store = createStore(
    {
      request,
      writeOnline: (options) => synchroniser.writeOnline(options),
      loadPhoto: seenPhotos({vault: vaults.details, request}),
    },
    persistedLists(vaults.lists),
  );
  const clock = createClock(device.now, () => tick());
  const replica = createReplica({store, vaults, request, clock});
  const outbox = createOutbox({store, vault: vaults.edits});
  const drafts = createDrafts(vaults.edits);
  const actions = createOnlineActions({
    store,
    vault: vaults.edits,
    request,
    now: clock.now,
  });
  const synchroniser = createSynchroniser({
    actions,
    outbox,
    replica,
    request,
    beforeSending: reportZoneIfAhead,
  });
  let closed = false;
  let zoneToReport = null;
  let persistor;

  function request(options) {
    if (closed) return Promise.reject(failure('offline'));
    return requester.request(options);
  }

  const refetchLists = () => store.dispatch(api.internalActions.onOnline());

  function onReachable(online) {
    if (closed) return;
    if (!online) synchroniser.retryLater();
    if (online === store.getState().status.online) return;
    store.dispatch(statusChanged({online}));
    if (!online) return store.dispatch(statusChanged({isFresh: false}));
    socket.wake();
    refetchLists();
  }

  // A token that worked after the restore was not ended by it.
  function onUnknownToken({restoredAt}) {
    onRevoked({isRestored: restoredAt >= store.getState().records.updatedAt});
  }

  function onAppTooOld(isAppTooOld) {
    if (isAppTooOld === store.getState().status.isAppTooOld) return;
    store.dispatch(statusChanged({isAppTooOld}));
  }

  const knownZone = () =>
    store.getState().records.byKind.me?.[account.id]?.timeZone;

  // Only once for each wake, or two devices in two zones would take turns for ever.
  async function reportZone() {
    if (zoneToReport && knownZone() && knownZone() !== zoneToReport) {
      const body = {timeZone: zoneToReport};
      await request({method: 'PATCH', path: '/me', body});
    }
    zoneToReport = null;
  }

  // After a flight east, the server would take an edit dated today to be from the future.
  async function reportZoneIfAhead() {
    if (!zoneToReport || !knownZone()) return;
    const today = (zone) => dateIn(zone, clock.now());
    if (today(zoneToReport) <= today(knownZone())) return;
    await reportZone().catch((error) => {
      if (error.code === 'offline') throw error;
    });
  }

  async function refresh() {
    const hasWorked = await synchroniser.refresh();
    // A tablet that was left at home does not say where its therapist is.
    if (hasWorked && !device.isInBackground()) {
      await reportZone().catch(() => {});
    }
    return hasWorked;
  }

  function setClock(timeZone) {
    setDisplayZone(timeZone);
    followClock(clock.now);
    const now = new Date(clock.now()).toISOString();
    const clockOffsetMs = clock.offsetMs;
    store.dispatch(statusChanged({now, timeZone, clockOffsetMs}));
  }

  const tick = () => closed || setClock(device.deviceTimeZone());

  socket.on('ready', () => {
    store.dispatch(statusChanged({socketReady: true}));
    refetchLists();
    refresh();
  });
  socket.on('down', () => {
    if (closed) return;
    store.dispatch(statusChanged({socketReady: false}));
    refresh();
  });
  socket.on('changed', synchroniser.download);
  socket.on('stale', ({tags}) => store.dispatch(api.util.invalidateTags(tags)));
  socket.on('revoked', () => {
    if (store.getState().status.socketReady) onRevoked({isRestored: false});
    // Only a request is told whether a restore ended the token.
    else refresh();
  });

  const thenSend =
    (change) =>
    async (...inputs) => {
      await change(...inputs);
      // While offline, the backoff decides when to try.
      if (store.getState().status.online) synchroniser.send();
    };

  await Promise.all([
    replica.restore(),
    outbox.restore(),
    drafts.restore(),
    new Promise((resolve) => {
      persistor = persistStore(store, null, resolve);
    }),
  ]);
  // A browser is slow to name its zone, so until the first wake it is the last one reported.
  setClock(knownZone() ?? account.timeZone);

  return {
    account,
    store,
    socket,
    drafts,
    toldMarks: toldMarksIn(vaults.lists),
    refresh,
    download: synchroniser.download,
    stopWaiting: actions.stopWaiting,
    tick,
    async passMinute() {
      tick();
      // Where a network lets no socket through, nothing else would bring an alert.
      const {online, socketReady} = store.getState().status;
      if (online && !socketReady) await synchroniser.download();
    },
    loadDetail: replica.loadDetail,
    dismissLosses: replica.dismissLosses,
    readPhoto: outbox.readPhoto,
    queueEdit: thenSend(outbox.add),
    retryEdit: thenSend(outbox.retry),
    resolveConflict: thenSend(outbox.resolve),
    discardEdit: thenSend(outbox.discard),
    /** At start, on return from the background, and when a network appears. */
    wake() {
      tick();
      store.dispatch(statusChanged({isFresh: false}));
      zoneToReport = device.deviceTimeZone();
      socket.wake();
      synchroniser.forgetFailures();
      return refresh();
    },
    loseNetwork() {
      onReachable(false);
      requester.abortAll();
      socket.drop();
    },
    async close() {
      closed = true;
      synchroniser.stop();
      socket.stop();
      requester.abortAll();
      persistor.pause();
      await persistor.flush();
      await Promise.all(Object.values(vaults).map((vault) => vault.close()));
    },
  };
}
