import {addMinutes} from '#domain/calendar.js';
import {newId} from '../../base/core/ids.js';

/** Queues an SMS or a mail, which is worth sending for `minutes`. */
export async function dispatch({db, now, settings}, {minutes, ...message}) {
  if (!settings[message.channel]) return;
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
