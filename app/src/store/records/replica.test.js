import {patientOnPlan} from '../../../../server/features/sessions/testing/story';
import {startServerProcess} from '../../../../server/testing/process';
import {backUpOf, copyFolderOf} from '../../../../server/testing/snapshot';
import {storeBench} from '../testing/bench';
import {profileEdit} from '../testing/edits';
import {until} from '../testing/phone';

const TODAY = '2027-03-10';
const NOW = `${TODAY}T12:00:00.000Z`;
const DAY_MS = 86_400_000;

const bench = storeBench(startServerProcess);
beforeAll(() => bench.server.clock(NOW));

async function onPlan(options) {
  const story = await patientOnPlan(bench.server, TODAY);
  const phone = await bench.phoneOf(story.therapist, options);
  const report = (changes) =>
    story.companion.post('/companion/sessions', {
      planItemId: story.exercise.id,
      date: TODAY,
      done: true,
      ...changes,
    });
  return {...story, phone, report};
}

const failing = (wanted) => (call) => {
  if (Object.entries(wanted).every(([key, value]) => call[key] === value)) {
    throw new Error('The disk fails.');
  }
};

test('with storage full, what was downloaded shows, is said not to be stored, and is stored later', async () => {
  const {phone, id, report} = await onPlan();
  phone.beforeStorage = failing({method: 'setMany'});
  await report({painAfter: 10});
  await phone.workspace.refresh();
  expect(phone.records('alert')).toMatchObject([{kind: 'pain'}]);
  expect((await phone.detail('patientSessions', id)).sessions).toHaveLength(1);
  expect(phone.state.status).toMatchObject({
    isFresh: true,
    isCopyStored: false,
  });

  phone.beforeStorage = () => {};
  await phone.workspace.refresh();
  expect(phone.state.status.isCopyStored).toBe(true);
  phone.cutNetwork();
  await phone.restart();
  expect(phone.records('alert')).toHaveLength(1);
  expect((await phone.detail('patientSessions', id)).sessions).toHaveLength(1);
  expect(phone.state.status.isFresh).toBe(false);
});

test('a passing read error offline wipes nothing, and is read again', async () => {
  const {phone, id} = await onPlan();
  phone.cutNetwork();
  phone.beforeStorage = failing({name: 'details', method: 'getMany'});
  expect(await phone.detail('patientPlans', id)).toBeNull();
  expect(phone.state.status.isCopyWhole).toBe(false);

  phone.beforeStorage = () => {};
  await phone.workspace.refresh();
  expect(phone.record('patientPlans', id).items).toHaveLength(1);
  expect(phone.state.status.isCopyWhole).toBe(true);
  await phone.restart();
  expect(phone.record('patient', id)).not.toBeNull();
});

test('a damaged row costs only itself offline, and is mended online', async () => {
  const {phone, id, therapist} = await onPlan();
  const storage = phone.storage('records');
  await storage.setItem(`${therapist.id}/conversation-shard/3`, 'AAAA');
  phone.cutNetwork();
  await phone.restart();
  await phone.workspace.refresh();
  expect(phone.record('patient', id)).not.toBeNull();
  expect(phone.state.status.isCopyWhole).toBe(false);

  phone.restoreNetwork();
  await phone.workspace.refresh();
  phone.cutNetwork();
  await phone.restart();
  await phone.workspace.refresh();
  expect(phone.state.status.isCopyWhole).toBe(true);
  expect((await phone.detail('patientPlans', id)).items).toHaveLength(1);
});

test('after a lost answer, the next difference still gives the right record', async () => {
  const {phone, id, path, therapist} = await onPlan();
  const notes = 'Walks well. '.repeat(200);
  await therapist.patch(path, {notes});
  await phone.workspace.refresh();
  await therapist.patch(path, {notes: `Fell. ${notes}`});
  phone.network = async (url, options) => {
    await fetch(url, options);
    throw new TypeError('The answer was lost.');
  };
  await phone.workspace.refresh();
  phone.restoreNetwork();
  await phone.workspace.refresh();
  expect(phone.record('patient', id).notes).toBe(`Fell. ${notes}`.trim());
});

test.each([3, -365])(
  "a phone whose clock is %d days out goes by the server's, offline too",
  async (days) => {
    const began = Date.now();
    const now = () => Date.parse(NOW) + days * DAY_MS + Date.now() - began;
    const {phone} = await onPlan({now});
    expect(phone.state.status.now).toMatch(TODAY);
    phone.cutNetwork();
    await phone.restart();
    expect(phone.state.status.now).toMatch(TODAY);
    expect(Math.round(phone.state.status.clockOffsetMs / DAY_MS)).toBe(-days);
  },
);

test('a copy of the folder is put back: the phone notices, hears of new alerts, and lists what is gone', async () => {
  const {phone, id, path, therapist, report} = await onPlan();
  const putBack = await copyFolderOf(bench.server);
  const lost = await therapist.post('/patients', {name: 'Not in the backup'});
  await therapist.patch(path, {contraindications: 'Pacemaker'});
  await therapist.post(`${path}/follow-ups`, {
    date: TODAY,
    channel: 'phone',
    findings: 'Wound dry',
  });
  await phone.workspace.refresh();
  phone.cutNetwork();
  await phone.workspace.queueEdit(
    profileEdit(phone.record('patient', id), {notes: 'Week 2'}),
  );

  await putBack();
  await report({painAfter: 10});
  for (const name of 'abcdefgh') await therapist.patch(path, {diagnosis: name});
  phone.network = async (url, options) => {
    const response = await fetch(url, options);
    if (!url.includes('/sync')) return response;
    phone.restoreNetwork();
    throw new TypeError('The first answer is lost.');
  };
  await phone.workspace.refresh();
  await phone.workspace.refresh();
  phone.cutNetwork();
  await phone.restart();

  expect(phone.records('alert')).toMatchObject([{kind: 'pain'}]);
  expect(phone.record('patient', lost.id)).toBeNull();
  expect((await phone.detail('patientFollowUps', id))?.items ?? []).toEqual([]);
  expect((await therapist.get(path)).notes).toBe('Week 2');
  const {losses} = phone.state.records;
  for (const loss of [
    {what: 'patient', patientName: 'Not in the backup'},
    {what: 'text', text: 'Pacemaker'},
    {what: 'note', note: expect.objectContaining({findings: 'Wound dry'})},
  ]) {
    expect(losses).toContainEqual(expect.objectContaining(loss));
  }
});

test('after `restore`, the phone lists what is gone once it has signed in again', async () => {
  const {phone, path, therapist} = await onPlan({socket: true});
  const restore = await backUpOf(bench.server);
  await therapist.patch(path, {contraindications: 'Pacemaker'});
  await phone.workspace.refresh();
  // A weak signal lets the socket through, and no request.
  phone.cutNetwork();
  const refused = new Promise((resolve) =>
    phone.workspace.socket.on('revoked', resolve),
  );
  await restore();
  await refused;
  phone.restoreNetwork();
  await until(() => phone.status === 'signedOut');
  await phone.restart();
  await phone.signIn(therapist.login);
  expect(phone.state.records.losses).toContainEqual(
    expect.objectContaining({text: 'Pacemaker'}),
  );
});

test('the copy that a restore leaves goes when another account signs in', async () => {
  const {phone, therapist} = await onPlan();
  const restore = await backUpOf(bench.server);
  await restore();
  await phone.workspace.refresh();
  await phone.idle();
  await phone.signIn((await bench.server.therapist()).login);
  const rows = await phone.storage('records').getAllKeys();
  expect(rows.filter((row) => row.startsWith(therapist.id))).toEqual([]);
});
