import {sql} from 'kysely';
import {oldestLiveUse} from '../../base/tokens/devices.js';
import {forgetOldLinks} from '../../base/tokens/links.js';
import {deliverSignals} from '../../base/live/sqlite-relay.js';
import {forgetOldKeys} from '../../base/requests/idempotency.js';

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
  routes: [
    {
      method: 'GET',
      path: '/health',
      summary: 'Whether the server and its database answer',
      role: 'guest',
      async handle({db}) {
        await sql`select 1 from installation limit 1`.execute(db);
        return {status: 'ok'};
      },
    },
  ],
  chores: [
    deliverSignals,
    {
      name: 'device uses',
      seconds: 1,
      run: ({deviceUses}) => deviceUses.store(),
    },
    {name: 'expired rows', seconds: 3600, run: forgetExpired},
  ],
};
