// What one account's connections can make the server hold.
import {finished} from 'node:stream/promises';
import {LRUCache} from 'lru-cache';

const LARGE_BYTES = 64 * 1024;
const MOST_UNREAD_BYTES = 32 * 1024 * 1024;

export const endOf = (reply) => finished(reply.raw).catch(() => {});

/** A large body stays on the wire until its account has a turn. */
export async function awaitRoomForBody({turns}, {headers, account}, reply) {
  if (headers['transfer-encoding'] || headers['content-length'] > LARGE_BYTES) {
    await turns.largeBodies.hold(account.id, endOf(reply));
  }
}

/** When an account leaves too much unread, its oldest answers are cut off. */
export function boundUnreadAnswers(app) {
  const byAccount = new Map();
  const noAnswers = () =>
    new LRUCache({
      maxSize: MOST_UNREAD_BYTES,
      dispose: (reply, _key, reason) =>
        reason === 'evict' && reply.raw.destroy(),
    });
  app.addHook('onSend', (request, reply, payload, done) => {
    if (request.account && payload?.length > LARGE_BYTES) {
      const {id} = request.account;
      const unread = byAccount.get(id) ?? noAnswers();
      byAccount.set(id, unread);
      const size = Math.min(payload.length, MOST_UNREAD_BYTES / 2);
      unread.set(reply, reply, {size});
      endOf(reply).then(() => {
        if (unread.delete(reply) && !unread.size) byAccount.delete(id);
      });
    }
    done();
  });
}
