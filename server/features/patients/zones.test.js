import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {withPause} from '#domain/care/index.js';
import {transact} from '../../base/requests/context.js';
import {startClinic} from '../plans/testing/clinic.js';
import {until} from '../../testing/until.js';
import {changePatient, rereadPatient} from './store.js';

const {server, therapist} = await startClinic();
const skip = !server.database.databaseUrl && 'SQLite has one writer';

const WAITING_FOR_US = sql`select 1 from pg_locks where not granted
  and pg_backend_pid() = any(pg_blocking_pids(pid))`;

test(
  'signing in from a new zone undoes no write that is under way',
  {skip},
  async () => {
    const {id, path, companion} = await server.linkedPatient(therapist);
    let signingIn;
    await transact(server.services, {}, async (ctx) => {
      await ctx.lock(therapist.id);
      const patient = await rereadPatient(ctx, {id});
      await changePatient(ctx, patient, {
        care: withPause(patient.care, {from: '2027-01-01'}),
      });
      signingIn = server.guest.post('/auth/sign-in', {
        ...companion.login,
        timeZone: 'Asia/Tokyo',
      });
      await until(async () => (await WAITING_FOR_US.execute(ctx.db)).rows[0]);
    });
    await signingIn;
    const {status, timeZone} = await therapist.get(path);
    assert.deepEqual([status, timeZone], ['paused', 'Asia/Tokyo']);
  },
);
