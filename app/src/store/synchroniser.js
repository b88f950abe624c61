import {failure} from '../services/failure';
import {retrying} from '../utils/scheduling';
import {overtakes} from './outbox/relations';
import {createSender} from './outbox/sender';

/** Sends the outbox and downloads changes, and keeps trying until both have worked. */
export function createSynchroniser({
  outbox,
  replica,
  actions,
  request,
  beforeSending,
}) {
  const sender = createSender({outbox, request});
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

  const sentEdits = () => outbox.all().filter(({state}) => state === 'sent');

  const download = () =>
    succeeds(async () => {
      const sent = sentEdits();
      await replica.pull();
      await outbox.forget(sent);
      await actions.noteDownload();
    });

  /** Resolves to whether everything got through. The result of the quick edits does not wait for a photo. */
  async function send() {
    const before = outbox.all().filter(({state}) => state === 'waiting');
    if (!before.length) return true;
    if (!(await succeeds(beforeSending))) return false;
    const sendingAll = succeeds(sender.sendAll);
    await succeeds(sender.passQuickOnes);
    const hasDownloaded = await download();
    const hasSent = await sendingAll;
    const isComplete = sentEdits().length ? await download() : hasDownloaded;
    if (!hasSent && isComplete) await succeeds(sender.setAsideFaulty);
    return hasSent && isComplete;
  }

  /** Never rejects. Resolves to whether everything got through. News does not wait for the outbox. */
  async function refresh() {
    const failuresBefore = failures;
    const outcomes = await Promise.all([download(), send()]);
    // A later run may have failed meanwhile, and its retry must stand.
    if (failures === failuresBefore) retry.reset();
    return outcomes.every(Boolean);
  }

  async function waitForTurn(options) {
    const isAhead = (edit) => edit.state !== 'sent' && overtakes(options, edit);
    await beforeSending();
    succeeds(sender.sendAll);
    await sender.passQuickOnes(isAhead);
    const obstacle = sender.lastFailure();
    if (obstacle?.code === 'offline') throw obstacle;
    if (outbox.all().some(isAhead)) throw failure('unsent');
  }

  /** Keeps its place behind earlier edits, and resolves once the records show its result. */
  async function writeOnline({isUrgent, changesNothing, ...options}) {
    if (!isUrgent) await waitForTurn(options);
    try {
      const answer = await (changesNothing ? request : actions.perform)(
        options,
      );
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
    send,
    download,
    writeOnline,
    retryLater,
    forgetFailures: retry.reset,
    stop() {
      stopped = true;
      retry.reset();
      actions.stop();
    },
  };
}
