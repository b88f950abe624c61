import {PHOTO} from '../../../server/testing/people';
import {storeBench} from './testing/bench';
import {followUp, newPatient, profileEdit} from './testing/edits';
import {until} from './testing/phone';

const bench = storeBench();

const editProfile = (phone, id, changes) =>
  phone.workspace.queueEdit(profileEdit(phone.record('patient', id), changes));

async function reconnect(phone) {
  phone.restoreNetwork();
  await phone.workspace.refresh();
}

const statesOn = (phone) => phone.unsent().map(({state}) => state);

test('an offline edit shows at once, is marked, survives a kill and is sent later', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  phone.cutNetwork();
  await editProfile(phone, id, {notes: 'Week 2'});
  await phone.restart();
  expect(phone.record('patient', id)).toMatchObject({
    notes: 'Week 2',
    unsent: 'waiting',
  });

  phone.restoreNetwork();
  await until(() => phone.state.outbox.length === 0);
  expect((await therapist.get(path)).notes).toBe('Week 2');
  expect(phone.record('patient', id).notes).toBe('Week 2');
  expect(phone.record('patient', id).unsent).toBeUndefined();
});

test('a follow-up whose answer is lost makes one follow-up and one reminder', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  let losses = 0;
  phone.network = async (url, options) => {
    const response = await fetch(url, options);
    if (options.method === 'POST' && losses++ < 2) throw new TypeError('Lost.');
    return response;
  };
  await phone.workspace.queueEdit(
    followUp(id, 'Walks well', {nextDate: '2026-01-19'}),
  );
  await until(() => phone.state.outbox.length === 0);
  expect(losses).toBe(3);
  expect(await therapist.list(`${path}/follow-ups`)).toHaveLength(1);
  expect(await therapist.list('/reminders')).toHaveLength(1);
});

test('an edit that cannot get through waits for its backoff, although downloads work', async () => {
  const {phone, id} = await bench.caseload();
  const tries = [];
  phone.network = (url, options) => {
    if (options.method === 'GET') return fetch(url, options);
    tries.push(Date.now());
    return Promise.reject(new TypeError('Dropped.'));
  };
  await editProfile(phone, id, {notes: 'Week 2'});
  await until(() => tries.length >= 3);
  expect(tries[2] - tries[0]).toBeGreaterThan(700);
});

test('an edit that fails during an earlier download is still tried again', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  let finishDownload;
  let hasDropped = false;
  phone.network = async (url, options) => {
    if (options.method !== 'GET' && !hasDropped) {
      hasDropped = true;
      throw new TypeError('Dropped.');
    }
    if (!finishDownload) await new Promise((go) => (finishDownload = go));
    return fetch(url, options);
  };
  phone.workspace.refresh();
  await until(() => finishDownload);
  await editProfile(phone, id, {notes: 'Week 2'});
  await until(() => hasDropped);
  finishDownload();
  await until(() => phone.unsent().length === 0);
  expect((await therapist.get(path)).notes).toBe('Week 2');
});

test('a patient created offline and edited twice ends on the last text, with no conflict', async () => {
  const {therapist, phone} = await bench.caseload();
  phone.cutNetwork();
  const creation = newPatient('Ana');
  await phone.workspace.queueEdit(creation);
  await editProfile(phone, creation.body.id, {notes: 'a'});
  await editProfile(phone, creation.body.id, {notes: 'b'});
  await reconnect(phone);
  expect((await therapist.get(`/patients/${creation.body.id}`)).notes).toBe(
    'b',
  );
  expect(phone.state.outbox).toEqual([]);
});

test('two phones that edit the same notes get a conflict with both texts, whatever their clocks say', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  const other = await bench.phoneOf(therapist);
  phone.cutNetwork();
  const tenMinutesFast = new Date(Date.now() + 600_000).toISOString();
  const clock = jest
    .spyOn(Date.prototype, 'toISOString')
    .mockReturnValue(tenMinutesFast);
  await editProfile(phone, id, {notes: 'Mine'});
  clock.mockRestore();
  await editProfile(phone, id, {diagnosis: 'ACL repair'});
  await editProfile(phone, id, {notes: 'Mine, longer'});
  await editProfile(other, id, {notes: 'Theirs'});
  await other.workspace.refresh();
  await reconnect(phone);

  expect(await therapist.get(path)).toMatchObject({
    notes: 'Theirs',
    diagnosis: 'ACL repair',
  });
  expect(phone.unsent()).toMatchObject([
    {
      state: 'refused',
      body: {notes: 'Mine, longer'},
      error: {current: {notes: 'Theirs'}},
    },
  ]);
  await phone.workspace.resolveConflict(phone.unsent()[0].id, {notes: 'Both'});
  expect(phone.record('patient', id).notes).toBe('Both');
  await phone.workspace.refresh();
  expect((await therapist.get(path)).notes).toBe('Both');
});

describe('a refused new patient', () => {
  async function refusedPatient() {
    const caseload = await bench.caseload();
    const {phone} = caseload;
    const creation = newPatient('Bad\0name');
    await phone.workspace.queueEdit(creation);
    await phone.workspace.queueEdit(followUp(creation.body.id, 'First call'));
    await editProfile(phone, caseload.id, {notes: 'Unrelated'});
    await phone.workspace.refresh();
    return {...caseload, newId: creation.body.id};
  }

  test('holds back its follow-up and nothing else, and both go once it is fixed', async () => {
    const {therapist, phone, path, newId} = await refusedPatient();
    expect((await therapist.get(path)).notes).toBe('Unrelated');
    expect(statesOn(phone)).toEqual(['refused', 'waiting']);
    expect(phone.record('patient', newId).unsent).toBe('refused');
    await expect(
      phone.write({method: 'POST', path: `/patients/${newId}/discharge`}),
    ).rejects.toMatchObject({code: 'unsent'});

    await editProfile(phone, newId, {name: 'Good name'});
    await phone.workspace.refresh();
    expect(phone.state.outbox).toEqual([]);
    expect((await therapist.get(`/patients/${newId}`)).name).toBe('Good name');
    expect(await therapist.list(`/patients/${newId}/follow-ups`)).toHaveLength(
      1,
    );
  });

  test('takes its follow-up with it when discarded', async () => {
    const {phone, newId} = await refusedPatient();
    await phone.workspace.discardEdit(phone.unsent()[0].id);
    await phone.restart();
    expect(phone.unsent()).toEqual([]);
    expect(phone.record('patient', newId)).toBeNull();
  });
});

test('an edit that keeps breaking a healthy server is set aside, and the rest go', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  phone.network = (url, options) =>
    url.endsWith('follow-ups')
      ? Response.json(
          {error: {code: 'internal', message: 'Fault.'}},
          {status: 500},
        )
      : fetch(url, options);
  await phone.workspace.queueEdit(followUp(id, 'Breaks it'));
  await editProfile(phone, id, {notes: 'After'});
  await until(() => phone.workspace.refresh());
  expect(statesOn(phone)).toEqual(['refused']);
  expect((await therapist.get(path)).notes).toBe('After');
});

test.each([200, 403])(
  "a Wi-Fi portal's page with status %i is not taken for an answer",
  async (status) => {
    const {phone, id} = await bench.caseload();
    phone.network = async () => new Response('<h1>Sign in</h1>', {status});
    await editProfile(phone, id, {notes: 'Week 2'});
    await phone.workspace.refresh();
    expect(statesOn(phone)).toEqual(['waiting']);
    expect(phone.state.status.online).toBe(false);
  },
);

test('an edit that cannot be written to disk is not called saved, and does not show', async () => {
  const {phone, id} = await bench.caseload();
  phone.beforeStorage = () => Promise.reject(new Error('The disk is full.'));
  await expect(editProfile(phone, id, {notes: 'Week 2'})).rejects.toMatchObject(
    {
      code: 'storage',
      message: expect.stringContaining('could not be saved'),
    },
  );
  expect(phone.record('patient', id).notes).toBe('Week 1');
});

test('a photo taken offline survives a kill, is attached once, and then leaves the disk', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  const photo = `data:image/png;base64,${PHOTO.toString('base64')}`;
  phone.cutNetwork();
  await phone.workspace.queueEdit({
    method: 'POST',
    path: `${path}/attachments`,
    photo,
    shows: [{kind: 'patientPhotos', id, list: 'items', put: {id: 'new'}}],
  });
  await phone.restart();
  const [{url}] = (await phone.detail('patientPhotos', id)).items;
  expect(await phone.workspace.readPhoto(url)).toBe(photo);

  await reconnect(phone);
  const attachments = await therapist.list(`${path}/attachments`);
  expect(attachments).toHaveLength(1);
  expect(phone.record('patientPhotos', id).items).toMatchObject([
    {url: attachments[0].url},
  ]);
  expect(await phone.workspace.readPhoto(url)).toBeNull();
});

test('a photo is uploaded again if the server has removed it meanwhile', async () => {
  const {therapist, phone, path} = await bench.caseload();
  const attachments = `${path}/attachments`;
  const deliver = phone.network;
  phone.network = (url, options) =>
    url.endsWith('/files')
      ? deliver(url, options)
      : Promise.reject(new TypeError('No network.'));
  await phone.workspace.queueEdit({
    method: 'POST',
    path: attachments,
    photo: `data:image/png;base64,${PHOTO.toString('base64')}`,
  });
  const url = await until(() => phone.state.outbox[0].body?.url);
  const {id} = await therapist.post(attachments, {url});
  await therapist.delete(`/attachments/${id}`);

  await reconnect(phone);
  expect(phone.unsent()).toEqual([]);
  const [attached, ...others] = await therapist.list(attachments);
  expect(others).toEqual([]);
  expect((await therapist.send('GET', attached.url)).status).toBe(200);
});

test('a patient whose answer was lost, and who was then deleted, does not come back', async () => {
  const {therapist, phone} = await bench.caseload();
  const edit = newPatient('Short Lived');
  const deliver = phone.network;
  phone.network = (...request) =>
    deliver(...request).then(() => Promise.reject(new TypeError('Lost.')));
  await phone.workspace.queueEdit(edit);
  await phone.workspace.refresh();
  await therapist.delete(`/patients/${edit.body.id}`);

  await reconnect(phone);
  expect(phone.state.outbox).toEqual([]);
  expect(phone.record('patient', edit.body.id)).toBeNull();
  expect(await therapist.list('/patients')).toHaveLength(1);
});

test('edits that supersede one another are sent as one, from the first base', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  phone.cutNetwork();
  await phone.workspace.queueEdit(followUp(id, 'Ahead in the line'));
  for (const notes of ['a', 'b', 'c']) {
    const edit = profileEdit(phone.record('patient', id), {notes});
    await phone.workspace.queueEdit({...edit, supersedes: 'notes'});
  }
  expect(phone.unsent()).toHaveLength(2);
  expect(phone.unsent()[1].shows).toHaveLength(1);
  await reconnect(phone);
  expect((await therapist.get(path)).notes).toBe('c');
});

test('an online write follows earlier edits, and its result is in the records when it resolves', async () => {
  const {phone, id, path} = await bench.caseload();
  phone.cutNetwork();
  await editProfile(phone, id, {notes: 'Last visit'});
  await expect(
    phone.write({method: 'POST', path: `${path}/discharge`}),
  ).rejects.toMatchObject({code: 'offline'});
  phone.restoreNetwork();
  const answer = await phone.write({method: 'POST', path: `${path}/discharge`});
  expect(answer.notes).toBe('Last visit');
  expect(phone.record('patient', id).dischargedAt).toEqual(expect.any(String));
});
