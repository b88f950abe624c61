// A message is leased, sent, then deleted. Only a kill in between can repeat it.
import {addMinutes} from '#domain/calendar.js';

const AT_ONCE = 4;
const LEASE_MINUTES = 1;
const SENDERS = {
  sms: () => import('./sms.js'),
  mail: () => import('./mail.js'),
};

const retryMinutes = (attempts) => Math.min(2 ** attempts / 60, 5);

const lease = (db, {id, attempts}, now) =>
  db
    .updateTable('dispatches')
    .set({attempts: attempts + 1, dueAt: addMinutes(now, LEASE_MINUTES)})
    .where((where) => where.and({id, attempts}))
    .returning('id')
    .executeTakeFirst();

async function deliver({db, clock, settings, logError}, message) {
  const {id, channel, attempts, expiresAt} = message;
  if (!(await lease(db, message, clock.now()))) return true;
  try {
    const {send} = await SENDERS[channel]();
    if (clock.now() < expiresAt) await send(settings[channel], message);
  } catch (error) {
    logError(error, `${channel} gateway`);
    const dueAt = addMinutes(clock.now(), retryMinutes(attempts));
    await db
      .updateTable('dispatches')
      .set({dueAt})
      .where('id', '=', id)
      .execute();
    return false;
  }
  await db.deleteFrom('dispatches').where('id', '=', id).execute();
  return true;
}

async function deliverDue(services, channel) {
  while (services.settings[channel]) {
    const due = await services.db
      .selectFrom('dispatches')
      .selectAll()
      .where('channel', '=', channel)
      .where('dueAt', '<=', services.clock.now())
      .orderBy('dueAt')
      .limit(AT_ONCE)
      .execute();
    const outcomes = await Promise.all(
      due.map((one) => deliver(services, one)),
    );
    if (due.length < AT_ONCE || outcomes.includes(false)) return;
  }
}

// On a channel with no gateway, nothing else would ever take a message off the queue.
const dropExpired = ({db, clock}) =>
  db.deleteFrom('dispatches').where('expiresAt', '<=', clock.now()).execute();

export const deliveryChores = [
  ...Object.keys(SENDERS).map((channel) => ({
    name: `${channel} gateway`,
    seconds: 0.5,
    run: (services) => deliverDue(services, channel),
  })),
  {name: 'expired messages', seconds: 60, run: dropExpired},
];
