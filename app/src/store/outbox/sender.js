import {failure} from '../../services/failure';
import {coalesced} from '../../utils/scheduling';

const NOT_A_VERDICT = [401, 408, 429];
const MOST_SERVER_FAULTS = 8;

const isRefusal = ({status, code}) =>
  code === 'unreadable' ||
  (status >= 400 && status < 500 && !NOT_A_VERDICT.includes(status));

/** Sends the outbox in order. `send` throws at the first edit that has no verdict yet. */
export function createSender({outbox, request}) {
  let faulty = null;

  async function uploadPhoto({id, body, photoUrl}) {
    const photo = await outbox.readPhoto(photoUrl);
    if (!photo) throw failure('unreadable');
    const {url} = await request({
      method: 'POST',
      path: '/files',
      photo,
      idempotencyKey: `${id}-photo${body?.url ?? ''}`,
    });
    await outbox.update(id, {body: {...body, url}});
    return {...body, url};
  }

  async function deliver(edit) {
    const {id, method, path, photoUrl} = edit;
    const sendWith = (body) =>
      request({method, path, body, idempotencyKey: id});
    if (!photoUrl) return sendWith(edit.body);
    const sendWithUpload = async () => sendWith(await uploadPhoto(edit));
    if (!edit.body?.url) return sendWithUpload();
    // The server removes an upload that has waited for months.
    return sendWith(edit.body).catch((error) =>
      error.fields?.url ? sendWithUpload() : Promise.reject(error),
    );
  }

  function countFault(id, error) {
    const count = faulty?.id === id ? faulty.count : 0;
    faulty = error.status === 500 ? {id, error, count: count + 1} : null;
  }

  async function verdictOn(edit) {
    const {id, method} = edit;
    try {
      await deliver(edit);
      return {state: 'sent'};
    } catch (error) {
      if (method === 'DELETE' && error.status === 404) return {state: 'sent'};
      if (isRefusal(error)) return {state: 'refused', error};
      countFault(id, error);
      throw error;
    }
  }

  const send = coalesced(async () => {
    for (let edit; (edit = await outbox.takeNext());) {
      const verdict = await verdictOn(edit);
      faulty = null;
      await outbox.update(edit.id, verdict);
    }
  });

  /** For when the server is otherwise well: an edit that keeps breaking it stops holding up the rest. */
  async function setAsideFaulty() {
    if (!faulty || faulty.count < MOST_SERVER_FAULTS) return;
    const {id, error} = faulty;
    faulty = null;
    await outbox.update(id, {state: 'refused', error});
  }

  return {send, setAsideFaulty};
}
