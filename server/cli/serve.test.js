import assert from 'node:assert/strict';
import {get} from 'node:https';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {readdirSync, readFileSync, writeFileSync, statSync} from 'node:fs';
import {openDatabase} from '../base/db/index.js';
import {ownCertificate} from '../testing/certificate.js';
import {createTestDatabase} from '../testing/database.js';
import {PHOTO} from '../testing/people.js';
import {runCommand, startServerProcess} from '../testing/process.js';

const server = await startServerProcess({command: ['serve']});
const {guest, database} = server;
after(() => server.stop());

async function refusal(parameters, env, target = database) {
  const {code, stderr} = await runCommand(target, parameters, env);
  assert.equal(code, 1);
  assert.doesNotMatch(stderr, /\n +at /);
  return stderr;
}

async function emptyDatabase(t) {
  const made = await createTestDatabase();
  t.after(made.drop);
  return made;
}

test('the real server has no stand-in routes, and no SMS without a gateway', async () => {
  assert.equal((await guest.send('POST', '/stand-in/reviewer')).status, 404);
  assert.equal(
    (await guest.send('POST', '/stand-in/clock', {now: null})).status,
    404,
  );
  assert.equal((await guest.get('/auth/methods')).phone, false);
  const code = {phone: '+447700900123', code: '000000'};
  assert.equal((await guest.send('POST', '/auth/verify', code)).status, 422);
});

async function databaseLeftBy(t, command) {
  const owner = await startServerProcess({command});
  t.after(owner.stop);
  await owner.kill();
  return owner.database;
}

test("each server refuses the other's database", async (t) => {
  const real = await databaseLeftBy(t, ['serve']);
  await refusal(['stand-in', '--reset', '--port', '0'], {}, real);
  assert.match(
    await refusal(['stand-in', '--port', '0'], {}, real),
    /belongs to "remote-rehab serve"/,
  );
  const sample = await databaseLeftBy(t, ['stand-in', '--empty']);
  assert.match(
    await refusal(['serve', '--port', '0'], {}, sample),
    /belongs to "remote-rehab stand-in"/,
  );
});

test('a bad setting is named', async (t) => {
  const message = await refusal(['serve'], {
    PORT: 'http',
    SMTP_URL: 'mail.example.org',
  });
  assert.match(message, /^PORT: .*\nSMTP_URL: /);
  assert.match(
    await refusal(['serve'], {TLS_KEY_FILE: 'key.pem'}),
    /^TLS_CERT_FILE: /,
  );
  assert.match(
    await refusal(
      ['serve', '--port', '0'],
      {CURRENCY: 'USD'},
      await databaseLeftBy(t, ['serve']),
    ),
    /^CURRENCY: .*EUR/,
  );
});

test('plain HTTP beyond loopback is refused', async () => {
  assert.match(
    await refusal(['serve', '--host', '0.0.0.0']),
    /TRUSTED_PROXIES/,
  );
});

test('a database from a newer release is refused', async (t) => {
  const newer = await emptyDatabase(t);
  await (
    await startServerProcess({command: ['serve'], database: newer})
  ).stop();
  const db = await openDatabase(newer);
  const row = {name: '999-later', timestamp: '2099-01-01T00:00:00.000Z'};
  await db.insertInto('kysely_migration').values(row).execute();
  await db.destroy();
  assert.match(
    await refusal(['serve', '--port', '0'], {}, newer),
    /newer release/,
  );
});

test('wrong passwords are limited, across a restart too', async () => {
  const {login} = await server.register();
  const attempt = (password) =>
    guest.send('POST', '/auth/sign-in', {...login, password});
  for (let tries = 0; tries < 10; tries++)
    assert.equal((await attempt('wrong')).status, 401);
  assert.equal(await server.kill('SIGTERM'), 0);
  await server.relaunch();
  const refused = await attempt(login.password);
  assert.equal(refused.status, 429);
  assert.ok(refused.headers.get('retry-after') > 0);
});

test('a password is hashed at full cost', async () => {
  const {id} = await server.register();
  const db = await openDatabase(database);
  const {passwordHash} = await db
    .selectFrom('accounts')
    .select('passwordHash')
    .where('id', '=', id)
    .executeTakeFirst()
    .finally(() => db.destroy());
  assert.match(passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,/);
});

test('a flood of frames closes the socket', async () => {
  const socket = await server.socket(await server.register());
  socket.raw.on('message', () => socket.send('ping'));
  socket.send('ping');
  assert.equal(await socket.closed, 1008);
});

test('every file in the data folder is private', async () => {
  await (await server.register()).upload(PHOTO);
  for (const name of readdirSync(database.dataDir, {recursive: true})) {
    assert.match(
      statSync(join(database.dataDir, name)).mode.toString(8),
      /00$/,
    );
  }
});

test('answers are not cached or framed, and the data folder is private', async () => {
  const {headers} = await guest.send('GET', '/health');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.match(
    headers.get('content-security-policy'),
    /default-src 'self'.*frame-ancestors 'none'/,
  );
  assert.equal(statSync(database.dataDir).mode.toString(8).slice(-3), '700');
});

test('with a certificate it speaks HTTPS', async (t) => {
  const own = await emptyDatabase(t);
  const [key, cert] = ['key.pem', 'cert.pem'].map((name) =>
    join(own.dataDir, name),
  );
  const certificate = await ownCertificate();
  writeFileSync(key, certificate.key);
  writeFileSync(cert, certificate.cert);
  const env = {TLS_KEY_FILE: key, TLS_CERT_FILE: cert};
  const secure = await startServerProcess({
    command: ['serve'],
    database: own,
    env,
  });
  const answer = await new Promise((resolve) =>
    get(`${secure.origin}/api/health`, {ca: readFileSync(cert)}, resolve),
  );
  await secure.stop();
  assert.equal(answer.statusCode, 200);
  assert.match(answer.headers['strict-transport-security'], /max-age/);
});
