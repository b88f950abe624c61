// A message is leased, sent, then deleted. Only a kill in between can repeat it.
import {addMinutes} from '#domain/calendar.js';

const AT_ONCE = 4;
const LEASE_MINUTES = 1;
const RENEW_LEASE_MS = 20_000;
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

const putOff = ({db, clock}, {id}, minutes) =>
  db
    .updateTable('dispatches')
    .set({dueAt: addMinutes(clock.now(), minutes)})
    .where('id', '=', id)
    .execute();

// Each server keeps one sender a channel, since an SMS centre's bind is kept open.
const senders = new WeakMap();

function senderFor({settings}, channel) {
  const gateway = settings[channel];
  if (!senders.has(gateway)) {
    senders.set(
      gateway,
      SENDERS[channel]().then(({openSender}) => openSender(gateway)),
    );
  }
  return senders.get(gateway);
}

async function closeSender({settings}, channel) {
  const sender = await senders.get(settings[channel]);
  await sender?.close();
}

// However slow the gateway, no other server may take the message meanwhile.
async function sendLeased(services, message) {
  const renew = () => putOff(services, message, LEASE_MINUTES).catch(() => {});
  const sender = await senderFor(services, message.channel);
  const renewing = setInterval(renew, RENEW_LEASE_MS);
  await sender.send(message).finally(() => clearInterval(renewing));
}

/** Resolves to whether the gateway is fit for more. */
async function deliver(services, message) {
  const {db, clock, logError} = services;
  const {id, channel, attempts, expiresAt} = message;
  if (!(await lease(db, message, clock.now()))) return true;
  try {
    if (clock.now() < expiresAt) await sendLeased(services, message);
  } catch (error) {
    logError(error, `${channel} gateway`);
    if (!error.isFinal) {
      await putOff(services, message, retryMinutes(attempts));
      return false;
    }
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
    stop: (services) => closeSender(services, channel),
  })),
  {name: 'expired messages', seconds: 60, run: dropExpired},
];
