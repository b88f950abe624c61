import {eraseFromDisk, erasureChores} from '../../base/db/erasure.js';
import {oldestLiveUse} from '../../base/tokens/devices.js';
import {forgetOldLinks} from '../../base/tokens/links.js';
import {deliverSignals} from '../../base/live/sqlite-relay.js';
import {forgetOldKeys} from '../../base/requests/idempotency.js';
import {healthRoute} from './health.js';

async function forgetExpired({db, clock, settings}) {
  // The stand-in's clock can go back to when these were still alive.
  if (settings.standIn) return;
  const now = clock.now();
  const forget = (table, column, before) =>
    db.deleteFrom(table).where(column, '<', before).execute();
  await forget('codes', 'expiresAt', now);
  await forget('tries', 'resetsAt', now);
  await forget('devices', 'lastUsedAt', oldestLiveUse(now));
  await forgetOldLinks(db, now);
  await forgetOldKeys(db, now);
}

export default {
  routes: [healthRoute],
  listeners: {
    'patient-deleting': eraseFromDisk,
    'account-deleting': eraseFromDisk,
  },
  chores: [
    deliverSignals,
    ...erasureChores,
    {
      name: 'device uses',
      seconds: 1,
      run: ({deviceUses}) => deviceUses.store(),
    },
    {name: 'expired rows', seconds: 3600, run: forgetExpired},
  ],
};
