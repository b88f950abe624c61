import {findAccount, notificationsOf} from '../accounts/store.js';
import {countTries} from '../../base/requests/tries.js';
import {deliveryChores} from './deliver.js';
import {dispatch} from './dispatch.js';

// Fixed sentences that name nobody, so they are safe even for an unconfirmed address.
const NOTICES = {
  alerts: 'An alert needs your attention',
  consultations: 'A consultation request is waiting',
  activities: 'One of your activities has changed',
  newActivities: 'A new activity for you is open for sign-up',
};

// A patient's app can raise any number of alerts at once, when it catches up.
const ALERT_NOTICES = {name: 'alert notices', most: 10, minutes: 60};

async function notify(ctx, {therapistId, topic, notice = topic}) {
  const account = await findAccount(ctx.db, 'id', therapistId);
  const recipient = account.phone ?? account.email;
  if (!recipient || account.suspendedAt) return;
  if (!notificationsOf(account)[topic]) return;
  if (topic === 'alerts') {
    const {isAllowed} = await countTries(ctx, ALERT_NOTICES, therapistId);
    if (!isAllowed) return;
  }
  await dispatch(ctx, {
    channel: account.phone ? 'sms' : 'mail',
    recipient,
    subject: NOTICES[notice],
    body: `${NOTICES[notice]}. Open Remote Rehab to see it.`,
    minutes: 24 * 60,
  });
}

export default {listeners: {notify}, chores: deliveryChores};
