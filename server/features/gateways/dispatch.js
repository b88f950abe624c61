import {addMinutes} from '#domain/calendar.js';
import {newId} from '../../base/core/ids.js';

/**
 * Queues an SMS or a mail, which is worth sending for `minutes`. Whether a gateway
 * exists is for the running server to know: a command's shell may lack its settings.
 */
export async function dispatch({db, now}, {minutes, ...message}) {
  await db
    .insertInto('dispatches')
    .values({
      id: newId(),
      ...message,
      dueAt: now,
      expiresAt: addMinutes(now, minutes),
    })
    .execute();
}
