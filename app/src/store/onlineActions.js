import {v5} from 'uuid';
import {failure, isVerdict} from '../services/failure';
import {newId} from '../utils/newId';
import {statusChanged} from './status';

const ROW = 'unanswered';
const RESEND_AFTER_MS = 500;
const RESEND_EVERY_MS = 3000;
const TELL_AFTER_MS = 1500;
// By then the screens have long shown what came of it, so the same action again is meant as a new one.
const KEPT_ONCE_SHOWN_MS = 3_600_000;

// A digest, since the body may hold a password.
const digestOf = ({method, path, body}) =>
  v5(JSON.stringify([method, path, body]), v5.URL);

const recordOf = ({path}) => path.split('/', 3).join('/');

/** After a release, a hold that had gone unanswered is a new hold. Two reminders leave each other alone. */
const mayUndo = (later, earlier) =>
  recordOf(later) === recordOf(earlier) &&
  !(
    later.method === 'POST' &&
    earlier.method === 'POST' &&
    later.path === earlier.path
  );

/** The keys of actions that have had no answer. They outlast a restart, if the disk allows. */
function createKeys(vault) {
  let loading;
  async function change(changeOf) {
    loading ??= vault
      .read([ROW])
      .catch(() => [])
      .then(([stored]) => ({keys: Array.isArray(stored) ? stored : []}));
    const held = await loading;
    const before = JSON.stringify(held.keys);
    const keys = (held.keys = changeOf(held.keys));
    if (JSON.stringify(keys) !== before) {
      await vault.write({[ROW]: keys.length ? keys : null}).catch(() => {});
    }
    return keys;
  }

  return {
    async take(options) {
      const digest = digestOf(options);
      const keys = await change((all) => [
        {
          digest,
          method: options.method,
          path: options.path,
          key: all.find((each) => each.digest === digest)?.key ?? newId(),
        },
        ...all.filter((each) => each.digest !== digest),
      ]);
      return keys[0].key;
    },
    drop: (isDropped) =>
      change((all) => all.filter((each) => !isDropped(each))),
    age: (now, isUnderWay) =>
      change((all) =>
        all
          .map((each) =>
            isUnderWay(each.key) ? each : {shownAt: now, ...each},
          )
          .filter(({shownAt = now}) => now - shownAt < KEPT_ONCE_SHOWN_MS),
      ),
  };
}

/** Actions that need a connection. Each keeps its key, and is sent again, until it is answered. */
export function createOnlineActions({store, vault, request, now}) {
  const keys = createKeys(vault);
  const underWay = new Set();
  const givingUp = new Set();
  let isStopped = false;

  const stopWaiting = () => givingUp.forEach((giveUp) => giveUp());
  const tell = () =>
    store.dispatch(statusChanged({isAwaitingAnswer: givingUp.size > 0}));

  function untilAnswered(send) {
    let giveUp;
    let isOver = false;
    let resending;
    const telling = setTimeout(tell, TELL_AFTER_MS);
    return new Promise((resolve, reject) => {
      const resendAfter = (wait) => {
        if (isOver) return;
        resending = setTimeout(
          () =>
            send().then(resolve, (error) =>
              error.code === 'offline'
                ? resendAfter(RESEND_EVERY_MS)
                : reject(error),
            ),
          wait,
        );
      };
      giveUp = () => reject(failure('unanswered'));
      givingUp.add(giveUp);
      resendAfter(RESEND_AFTER_MS);
    }).finally(() => {
      isOver = true;
      [telling, resending].forEach(clearTimeout);
      givingUp.delete(giveUp);
      if (store.getState().status.isAwaitingAnswer) tell();
    });
  }

  async function perform(options) {
    const wasOnline = store.getState().status.online;
    const idempotencyKey = await keys.take(options);
    const send = () => request({...options, idempotencyKey});
    underWay.add(idempotencyKey);
    try {
      const answer = await send().catch((error) => {
        if (error.code !== 'offline' || !wasOnline || isStopped) throw error;
        return untilAnswered(send);
      });
      await keys.drop(
        (each) => each.key === idempotencyKey || mayUndo(options, each),
      );
      return answer;
    } catch (error) {
      if (isVerdict(error)) await keys.drop(({key}) => key === idempotencyKey);
      throw error;
    } finally {
      underWay.delete(idempotencyKey);
    }
  }

  return {
    perform,
    stopWaiting,
    stop() {
      isStopped = true;
      stopWaiting();
    },
    noteDownload: () => keys.age(now(), (key) => underWay.has(key)),
  };
}
