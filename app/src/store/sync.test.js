import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {startServerProcess} from '../../../server/testing/process';
import {aPlan} from '#domain/plans/testing/items.js';
import {api} from '../services/api';
import {storeBench} from './testing/bench';
import {profileEdit} from './testing/edits';
import {until} from './testing/phone';

const bench = storeBench(startServerProcess);

test('a cold start offline opens a patient who was never opened, with the time of the copy', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  await therapist.post(`${path}/follow-ups`, {
    date: '2026-01-05',
    channel: 'phone',
    findings: 'Walks well',
  });
  await phone.workspace.refresh();
  phone.cutNetwork();
  await phone.restart();
  await phone.workspace.refresh();

  expect(phone.state.status.online).toBe(false);
  expect(Date.parse(phone.state.records.updatedAt)).toBeLessThanOrEqual(
    Date.now(),
  );
  expect(phone.record('patient', id).name).toBe('Zofia Łącka');
  expect(phone.record('patientFollowUps', id)).toBeUndefined();
  expect((await phone.detail('patientFollowUps', id)).items).toMatchObject([
    {findings: 'Walks well'},
  ]);
});

test('a refresh fetches only what changed, keeps the other records as they are, and drops what was deleted', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  const other = await therapist.post('/patients', {name: 'Other'});
  await phone.workspace.refresh();
  const before = phone.record('patient', other.id);
  const fetched = [];
  phone.network = async (url, options) => {
    const response = await fetch(url, options);
    fetched.push(...(await response.clone().json()).changes);
    return response;
  };
  await therapist.delete(path);
  await phone.workspace.refresh();

  expect(new Set(fetched.map((change) => change.id))).toEqual(new Set([id]));
  expect(phone.records('patient')).toEqual([before]);
  expect(phone.record('patient', other.id)).toBe(before);
  expect(Object.keys(await phone.rawRows()).join()).not.toContain(id);
});

test.each(['goes on', 'is killed'])(
  'a download that breaks off midway is completed if the app %s',
  async (fate) => {
    const {therapist, phone} = await bench.caseload();
    for (const name of ['Ana', 'Bo', 'Cy'])
      await therapist.post('/patients', {name});
    phone.network = (url, options) => {
      phone.cutNetwork();
      return fetch(`${url}&limit=1`, options);
    };
    expect(await phone.workspace.refresh()).toBe(false);
    if (fate === 'is killed') await phone.restart();
    phone.restoreNetwork();
    await phone.workspace.refresh();

    phone.cutNetwork();
    await phone.restart();
    expect(phone.records('patient')).toHaveLength(4);
  },
);

test('the list and an opened patient do not wait for the end of a first download', async () => {
  const {therapist, phone} = await bench.caseload();
  const {id} = await therapist.post('/patients', {name: 'Last'});
  await therapist.post(`/patients/${id}/follow-ups`, {
    date: '2026-01-05',
    channel: 'phone',
    findings: 'Walks well',
  });
  await phone.client.signOut();
  // The download gets no further than the account, the two patients and one more record.
  let pages = 0;
  phone.network = async (url, options) => {
    if (!url.includes('/sync') || url.includes('kinds=')) {
      return fetch(url, options);
    }
    if (pages++ > 0) throw new TypeError('No network.');
    return fetch(url.replace(/limit=\d+/, 'limit=4'), options);
  };
  await phone.signIn(therapist.login);

  expect(phone.state.records.updatedAt).toBeNull();
  expect(phone.records('patient')).toHaveLength(2);
  expect((await phone.detail('patientFollowUps', id)).items).toMatchObject([
    {findings: 'Walks well'},
  ]);
});

test('a first download draws the list once, and after a kill goes on from the last stored page', async () => {
  const {therapist, phone} = await bench.caseload();
  const patients = [];
  for (const name of ['Ana', 'Bo', 'Cy']) {
    patients.push(await therapist.post('/patients', {name}));
    await therapist.post(`/patients/${patients.at(-1).id}/plans`, aPlan());
  }
  await phone.client.signOut();
  const counts = [];
  const brought = [];
  let mostBundles = 3;
  const bundles = () => brought.filter(({kind}) => kind === 'bundle');
  phone.network = async (url, options) => {
    if (!url.includes('/sync')) return fetch(url, options);
    if (bundles().length >= mostBundles) throw new TypeError('No network.');
    counts.push(phone.records('patient').length);
    const response = await fetch(url.replace(/limit=\d+/, 'limit=1'), options);
    brought.push(...(await response.clone().json()).changes);
    return response;
  };
  await phone.signIn(therapist.login);
  expect(new Set(counts)).toEqual(new Set([0, 4]));

  await phone.kill();
  mostBundles = Infinity;
  await phone.start();
  await phone.workspace.refresh();
  expect(bundles()).toHaveLength(4);
  phone.cutNetwork();
  for (const {id} of patients) {
    expect((await phone.detail('patientPlans', id)).drafts).toHaveLength(1);
  }
});

test('a device that only wakes in the background leaves the zone alone', async () => {
  const {therapist, phone} = await bench.caseload({isInBackground: () => true});
  await therapist.patch('/me', {timeZone: 'Asia/Tokyo'});
  await phone.workspace.wake();
  expect((await therapist.get('/me')).timeZone).toBe('Asia/Tokyo');
});

test("the device's zone reaches the server", async () => {
  let zone = 'UTC';
  const {therapist, phone} = await bench.caseload({deviceTimeZone: () => zone});
  zone = 'Pacific/Auckland';
  await phone.workspace.wake();
  expect((await therapist.get('/me')).timeZone).toBe('Pacific/Auckland');
});

test('a stale list that no screen shows is still there offline, after a restart too', async () => {
  const {patientList} = api
    .enhanceEndpoints({addTagTypes: ['List']})
    .injectEndpoints({
      endpoints: (build) => ({
        patientList: build.query({
          query: () => ({path: '/patients'}),
          providesTags: ['List'],
        }),
      }),
    }).endpoints;
  const {phone} = await bench.caseload();
  const {dispatch} = phone.workspace.store;
  await dispatch(patientList.initiate(undefined, {subscribe: false}));
  dispatch(api.util.invalidateTags(['List']));
  await until(async () => (await phone.storage('lists').getAllKeys()).length);
  phone.cutNetwork();
  await phone.restart();
  const {data, error} = await phone.workspace.store.dispatch(
    patientList.initiate(),
  );
  expect(error.code).toBe('offline');
  expect(data.items).toMatchObject([{name: 'Zofia Łącka'}]);
});

describe('the socket', () => {
  async function connected() {
    const caseload = await bench.caseload({socket: true});
    await until(() => caseload.phone.state.status.socketReady);
    return caseload;
  }

  test('brings a change with no refresh', async () => {
    const {therapist, phone, id, path} = await connected();
    await therapist.patch(path, {notes: 'From the desk'});
    await until(() => phone.record('patient', id).notes === 'From the desk');
    await expect(
      phone.workspace.socket.request('no-such-event'),
    ).rejects.toMatchObject({code: 'invalid'});
  });

  test('comes back after the server has restarted, and catches up', async () => {
    const {therapist, phone, id, path} = await connected();
    await bench.server.kill();
    await until(() => !phone.state.status.online);
    expect(phone.workspace.socket.send('ping')).toBe(false);
    await bench.server.relaunch();
    await therapist.patch(path, {notes: 'Meanwhile'});
    await until(
      () =>
        phone.state.status.socketReady &&
        phone.record('patient', id).notes === 'Meanwhile',
    );
    expect(phone.state.status.online).toBe(true);
  });

  test('signs the phone out when its token is revoked', async () => {
    const {phone} = await connected();
    await bench.revoke(phone);
    await until(() => phone.status === 'signedOut');
    expect(phone.client.getState().expired).toBe(true);
  });
});

test('with 2,000 patients no row passes 1 MB, and one edit rewrites a small part of the cache', async () => {
  const {therapist, phone, id} = await bench.caseload();
  const notes = 'Progressing well. '.repeat(40);
  for (const numbers of chunk(range(1999), 20)) {
    await Promise.all(
      numbers.map((number) =>
        therapist.post('/patients', {name: `Patient ${number}`, notes}),
      ),
    );
  }
  await phone.workspace.refresh();
  expect(phone.records('patient')).toHaveLength(2000);
  const sizes = Object.values(await phone.rawRows()).map(({length}) => length);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);

  let written = 0;
  phone.beforeStorage = ({method, input}) => {
    if (method === 'setMany') written += Object.values(input).join('').length;
  };
  const before = new Set(phone.records('patient'));
  await phone.workspace.queueEdit(
    profileEdit(phone.record('patient', id), {notes: 'Week 2'}),
  );
  await phone.workspace.refresh();
  expect(written).toBeGreaterThan(0);
  expect(written).toBeLessThan(sizes.reduce((sum, size) => sum + size) / 20);
  expect(
    phone.records('patient').filter((each) => !before.has(each)),
  ).toMatchObject([{id}]);
}, 600_000);
