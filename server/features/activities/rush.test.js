import assert from 'node:assert/strict';
import {test} from 'node:test';
import range from 'lodash/range.js';
import {issueToken} from '../../base/tokens/devices.js';
import {createAccount} from '../accounts/store.js';
import {transact} from '../../base/requests/context.js';
import {readSettings} from '../../base/core/settings.js';
import {openServer} from '../../server.js';
import {BEFORE_ACTIVITY, publishActivity} from '../../testing/activities.js';
import {
  createTestDatabase,
  skipWithoutPostgres,
} from '../../testing/database.js';
import {startServerProcess} from '../../testing/process.js';

// Registering through the routes would spend the time on hashing 500 passwords.
async function verifiedTokens({dataDir, databaseUrl}, count) {
  const settings = readSettings({DATABASE_URL: databaseUrl}, {data: dataDir});
  const {services, close} = await openServer(settings, {isCommand: true});
  return transact(services, {now: BEFORE_ACTIVITY}, async (ctx) => {
    const tokens = [];
    while (tokens.length < count) {
      const {id} = await createAccount(ctx, {
        role: 'therapist',
        status: 'verified',
      });
      tokens.push(await issueToken(ctx, id));
    }
    return tokens;
  }).finally(close);
}

async function assertFairRush(t, {postgres, processes}) {
  const database = await createTestDatabase({postgres});
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
  });
  while (servers.length < processes) {
    servers.push(await startServerProcess({database}));
    await servers.at(-1).clock(BEFORE_ACTIVITY);
  }
  const activity = await publishActivity(await servers[0].reviewer(), {
    capacity: 50,
  });
  const crowd = (await verifiedTokens(database, 500)).map((token, index) =>
    servers[index % processes].as(token),
  );

  const answers = await Promise.all(
    crowd.map((one) => one.put(`${activity.path}/sign-up`)),
  );
  const told = answers.map(({signUp}) => signUp.position ?? 0);
  const places = (waiting) => [...Array(50).fill(0), ...range(1, waiting + 1)];
  assert.deepEqual(
    told.toSorted((one, other) => one - other),
    places(450),
  );
  const before = await activity.roster();
  assert.deepEqual(
    before.map(({position}) => position ?? 0),
    places(450),
  );

  const leaving = crowd.filter((_, index) => told[index] === 0).slice(0, 10);
  await Promise.all(leaving.map(activity.withdraw));
  const roster = await activity.roster();
  assert.deepEqual(
    roster.map(({position}) => position ?? 0),
    places(440),
  );
  const idsOf = (rows) => rows.map(({therapistId}) => therapistId);
  assert.deepEqual(idsOf(roster.slice(40)), idsOf(before.slice(50)));
}

test('500 at once for 50 seats, on SQLite', (t) =>
  assertFairRush(t, {postgres: false, processes: 1}));

test(
  '500 at once for 50 seats, on two processes over PostgreSQL',
  {skip: skipWithoutPostgres},
  (t) => assertFairRush(t, {postgres: true, processes: 2}),
);
