import {failure} from '../services/failure';
import {newId} from '../utils/newId';
import {retrying} from '../utils/scheduling';
import {overtakes} from './outbox/relations';
import {createSender} from './outbox/sender';

/** Sends the outbox and downloads changes, and keeps trying until both have worked. */
export function createSynchroniser({outbox, replica, request, beforeSending}) {
  const sender = createSender({outbox, request});
  const send = () => beforeSending().then(sender.send);
  const retry = retrying(refresh);
  let stopped = false;
  let failures = 0;

  function retryLater() {
    failures += 1;
    if (!stopped) retry.later();
  }

  async function succeeds(work) {
    if (stopped) return false;
    try {
      await work();
      return true;
    } catch {
      retryLater();
      return false;
    }
  }

  const download = () =>
    succeeds(async () => {
      const sent = outbox.all().filter(({state}) => state === 'sent');
      await replica.pull();
      await outbox.forget(sent);
    });

  /** Never rejects. Resolves to whether everything got through. */
  async function refresh() {
    const failuresBefore = failures;
    const hasSent = await succeeds(send);
    const hasDownloaded = await download();
    // A later run may have failed meanwhile, and its retry must stand.
    if (failures === failuresBefore) retry.reset();
    else if (!hasSent && hasDownloaded) await succeeds(sender.setAsideFaulty);
    return hasSent && hasDownloaded;
  }

  async function waitForTurn(options) {
    await send();
    const isAhead = (edit) => edit.state !== 'sent' && overtakes(options, edit);
    if (outbox.all().some(isAhead)) throw failure('unsent');
  }

  /** Keeps its place behind earlier edits, and resolves once the records show its result. */
  async function writeOnline({isUrgent, ...options}) {
    if (!isUrgent) await waitForTurn(options);
    try {
      const answer = await request({idempotencyKey: newId(), ...options});
      await download();
      return answer;
    } catch (error) {
      // A refusal often means that the screen was out of date.
      if (error.status) download();
      throw error;
    }
  }

  return {
    refresh,
    download,
    writeOnline,
    retryLater,
    forgetFailures: retry.reset,
    stop() {
      stopped = true;
      retry.reset();
    },
  };
}
