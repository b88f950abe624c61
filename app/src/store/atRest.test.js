import {api} from '../services/api';
import {STORAGE_NAMES} from './disk';
import {storeBench} from './testing/bench';
import {followUp, profileEdit} from './testing/edits';
import {until} from './testing/phone';

const bench = storeBench();

const {endpoints} = api.injectEndpoints({
  endpoints: (build) => ({
    anyList: build.query({query: (path) => ({path})}),
  }),
});

async function withUnsentWork() {
  const caseload = await bench.caseload();
  const {phone, id} = caseload;
  await phone.workspace.store.dispatch(
    endpoints.anyList.initiate('/patients?q=Zofia'),
  );
  await until(async () => (await phone.storage('lists').getAllKeys()).length);
  await phone.workspace.queueEdit(followUp(id, 'Zofia walks well'));
  await phone.workspace.refresh();
  phone.cutNetwork();
  await phone.workspace.queueEdit(
    profileEdit(phone.record('patient', id), {notes: 'Zofia, week 2'}),
  );
  await phone.workspace.drafts.set('form', {values: {notes: 'Zofia, half'}});
  return caseload;
}

test('raw storage holds no name and no token, and nothing at all after sign-out', async () => {
  const {therapist, phone} = await withUnsentWork();
  const {token} = JSON.parse(await phone.secret('session'));
  for (const name of STORAGE_NAMES) {
    expect(await phone.storage(name).getAllKeys()).not.toEqual([]);
  }
  const rows = await phone.rawRows();
  const decoded = Object.values(rows).map((row) =>
    Buffer.from(row, 'base64').toString(),
  );
  const everything = JSON.stringify([rows, decoded]);
  expect(everything).not.toMatch(/Zofia|Łącka/);
  expect(everything).not.toContain(token);

  phone.restoreNetwork();
  await phone.client.signOut();
  expect(await phone.rawRows()).toEqual({});
  expect(await phone.secret('session')).toBeNull();
  expect(await phone.cipherOf(therapist)).toBeNull();
  expect((await bench.server.as(token).send('GET', '/me')).status).toBe(401);
});

test('a sign-out that a kill cuts short is finished at the next start', async () => {
  const {phone} = await withUnsentWork();
  phone.beforeStorage = ({method}) => {
    if (method === 'clear') phone.kill();
  };
  await phone.client.signOut();
  expect(await phone.rawRows()).not.toEqual({});
  phone.beforeStorage = () => {};
  await phone.restart();
  expect(phone.status).toBe('signedOut');
  expect(await phone.rawRows()).toEqual({});
});

test("after a 401, B sees and sends none of A's work, and it is sent when A returns", async () => {
  const {therapist, phone, path} = await withUnsentWork();
  const cleanUp = jest.fn();
  phone.client.onSignOut(cleanUp);
  await bench.revoke(phone);
  phone.restoreNetwork();
  await until(() => phone.status === 'signedOut');
  expect(phone.client.getState().expired).toBe(true);
  expect(cleanUp).toHaveBeenCalledTimes(1);
  expect(await phone.storage('records').getAllKeys()).toEqual([]);

  await phone.signIn((await bench.server.register()).login);
  expect(phone.records('patient')).toEqual([]);
  expect(phone.state.outbox).toEqual([]);
  expect(phone.state.api.queries).toEqual({});
  expect(phone.workspace.drafts.get('form')).toBeNull();
  await phone.client.signOut();
  expect((await therapist.get(path)).notes).toBe('Week 1');

  await phone.signIn(therapist.login);
  expect((await therapist.get(path)).notes).toBe('Zofia, week 2');
  expect(phone.workspace.drafts.get('form').values.notes).toBe('Zofia, half');
});

test('storage that throws at start-up changes nothing, and the queue is intact on the next start', async () => {
  const {phone} = await withUnsentWork();
  await phone.kill();
  const before = await phone.rawRows();
  phone.beforeStorage = ({method}) => {
    if (method === 'getMany') throw new Error('The disk is busy.');
  };
  await phone.start();
  expect(phone.status).toBe('failed');
  expect(await phone.rawRows()).toEqual(before);

  phone.beforeStorage = () => {};
  await phone.client.start();
  expect(phone.unsent()).toHaveLength(1);
});

test('storage that takes a minute at start-up is waited for', async () => {
  const {phone} = await withUnsentWork();
  await phone.kill();
  jest.useFakeTimers();
  phone.beforeStorage = () =>
    new Promise((resolve) => setTimeout(resolve, 20_000));
  const started = phone.start();
  await jest.advanceTimersByTimeAsync(200_000);
  await started;
  expect(phone.unsent()).toHaveLength(1);
  expect(
    endpoints.anyList.select('/patients?q=Zofia')(phone.state).data.items,
  ).toHaveLength(1);
  phone.beforeStorage = () => {};
  const killed = phone.kill();
  await jest.advanceTimersByTimeAsync(60_000);
  await killed;
  jest.useRealTimers();
});

test('data in a newer format is left as it is', async () => {
  const {therapist, phone} = await withUnsentWork();
  await phone.kill();
  await phone.storage('edits').setItem(`${therapist.id}/format`, '99');
  const before = await phone.rawRows();
  await phone.start();
  expect(phone.status).toBe('failed');
  expect(await phone.rawRows()).toEqual(before);
});

test('a damaged cache is downloaded again, and a damaged edit is shown as such', async () => {
  const {phone, id} = await withUnsentWork();
  await phone.kill();
  for (const [name, part] of [
    ['records', 'shard'],
    ['edits', 'outbox'],
  ]) {
    const storage = phone.storage(name);
    const row = (await storage.getAllKeys()).find((key) => key.includes(part));
    await storage.setItem(row, 'AAAA');
  }
  phone.restoreNetwork();
  await phone.start();
  await phone.workspace.refresh();
  expect(phone.record('patient', id).name).toBe('Zofia Łącka');
  expect(phone.unsent()).toMatchObject([
    {state: 'refused', error: {code: 'unreadable'}},
  ]);
});

test('a token that outlived a reinstall is not used', async () => {
  const {therapist, phone} = await bench.caseload();
  await phone.kill();
  for (const name of STORAGE_NAMES) await phone.storage(name).clear();
  await phone.start();
  expect(phone.status).toBe('signedOut');
  expect(await phone.secret('session')).toBeNull();
  expect(await phone.cipherOf(therapist)).toBeNull();
});
