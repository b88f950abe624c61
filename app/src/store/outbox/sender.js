import {failure, isVerdict} from '../../services/failure';
import {coalesced} from '../../utils/scheduling';

const MOST_SERVER_FAULTS = 8;
// More would starve one another on a weak signal, and with one, a stalled photo stops the rest.
const PHOTOS_AT_ONCE = 2;

const isRefusal = (error) => error.code === 'unreadable' || isVerdict(error);

const isQuick = (edit) => !edit.photoUrl;

/** Quick edits go one at a time, and photos beside them. An urgent edit waits for neither. */
function hasRoomFor(edit, underWay) {
  if (edit.isUrgent) return !underWay.some(({isUrgent}) => isUrgent);
  if (underWay.some(isQuick)) return false;
  return isQuick(edit) || underWay.length < PHOTOS_AT_ONCE;
}

export function createSender({outbox, request}) {
  const underWay = new Map();
  // Of this round: these are not tried again until the next.
  const failures = new Map();
  const serverFaults = new Map();

  async function uploadPhoto({id, body, photoUrl, photoField = 'url'}) {
    const photo = await outbox.readPhoto(photoUrl);
    if (!photo) throw failure('unreadable');
    const {url} = await request({
      method: 'POST',
      path: '/files',
      photo,
      idempotencyKey: `${id}-photo${body?.[photoField] ?? ''}`,
    });
    const withAddress = {...body, [photoField]: url};
    await outbox.update(id, {body: withAddress});
    const wasDiscarded = !outbox.all().some((edit) => edit.id === id);
    if (wasDiscarded) throw failure('unreadable');
    return withAddress;
  }

  async function deliver(edit) {
    const {id, method, path, photoUrl, photoField = 'url'} = edit;
    const sendWith = (body) =>
      request({method, path, body, idempotencyKey: id});
    if (!photoUrl) return sendWith(edit.body);
    const sendWithUpload = async () => sendWith(await uploadPhoto(edit));
    if (!edit.body?.[photoField]) return sendWithUpload();
    // The server removes an upload that has waited for months.
    return sendWith(edit.body).catch((error) =>
      error.fields?.[photoField] ? sendWithUpload() : Promise.reject(error),
    );
  }

  async function settle(edit) {
    try {
      await deliver(edit);
    } catch (error) {
      const isGoneAlready = edit.method === 'DELETE' && error.status === 404;
      if (!isRefusal(error)) throw error;
      if (!isGoneAlready) return outbox.markRefused(edit.id, error);
    }
    return outbox.markSent(edit.id);
  }

  async function attempt(edit) {
    const faults = serverFaults.get(edit.id)?.count ?? 0;
    serverFaults.delete(edit.id);
    await settle(edit).catch((error) => {
      failures.set(edit.id, error);
      if (error.status !== 500) return;
      serverFaults.set(edit.id, {error, count: faults + 1});
    });
    underWay.delete(edit.id);
  }

  const sending = () => [...underWay.values()].map(({edit}) => edit);

  // A 500 may be about one edit. Any other failure would meet the next one too.
  const mayStart = (edit) =>
    !underWay.has(edit.id) &&
    !failures.has(edit.id) &&
    [...failures.values()].every(({status}) => status === 500) &&
    hasRoomFor(edit, sending());

  const startWhatCan = coalesced(async () => {
    for (let edit; (edit = await outbox.takeNext(mayStart));) {
      underWay.set(edit.id, {edit, done: attempt(edit)});
    }
  });

  async function sendWhile(isWanted) {
    await startWhatCan();
    while (underWay.size && isWanted(sending())) {
      await Promise.race([...underWay.values()].map(({done}) => done));
      await startWhatCan();
    }
  }

  return {
    /** Begins a round, in which each edit is tried once. Throws if any has no verdict at its end. */
    async sendAll() {
      failures.clear();
      await sendWhile(() => true);
      if (failures.size) throw [...failures.values()][0];
    },
    /** Resolves once only photos are left of the round, and none that `isAwaited`. */
    passQuickOnes: (isAwaited = () => false) =>
      sendWhile(
        (edits) =>
          edits.some(isQuick) ||
          outbox
            .all()
            .some((edit) => edit.state === 'waiting' && isAwaited(edit)),
      ),
    lastFailure: () => [...failures.values()].at(-1),
    /** For when the server is otherwise well: an edit that keeps breaking it is put before the therapist. */
    async setAsideFaulty() {
      for (const [id, {error, count}] of serverFaults) {
        if (count < MOST_SERVER_FAULTS) continue;
        serverFaults.delete(id);
        await outbox.markRefused(id, error);
      }
    },
  };
}
