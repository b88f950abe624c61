// An edit waits only for those that it depends on.
import {withRequest} from '../../../server/features/consultations/testing/consulting';
import {PHOTO} from '../../../server/testing/people';
import {chatEdit} from '../services/consultations';
import {newId} from '../utils/newId';
import {storeBench} from './testing/bench';
import {followUp, profileEdit} from './testing/edits';
import {until} from './testing/phone';

const bench = storeBench();
const photo = `data:image/png;base64,${PHOTO.toString('base64')}`;

/** Uploads hang until the returned function is called. */
function stallUploads(phone) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.network = async (url, options) => {
    if (url.endsWith('/files')) await released;
    return fetch(url, options);
  };
  return release;
}

const attachment = (patientId) => ({
  method: 'POST',
  path: `/patients/${patientId}/attachments`,
  photo,
});

const chatOf = async ({companion}) =>
  (await companion.list('/companion/messages'))
    .map(({kind, body}) => (kind === 'image' ? kind : body))
    .reverse();

test('fields that do not clash go at once, and both devices’ contraindications show while they do clash', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  const edit = (changes) =>
    phone.workspace.queueEdit(
      profileEdit(phone.record('patient', id), changes),
    );
  await therapist.patch(path, {notes: 'Theirs'});
  await edit({notes: 'Mine', contraindications: 'Pacemaker'});
  await phone.workspace.refresh();
  expect(await therapist.get(path)).toMatchObject({
    notes: 'Theirs',
    contraindications: 'Pacemaker',
  });
  expect(phone.unsent().map(({body}) => body)).toEqual([
    {notes: 'Mine', base: {notes: 'Week 1'}},
  ]);

  await therapist.patch(path, {contraindications: 'Open wound'});
  await edit({contraindications: 'Pregnant'});
  await phone.workspace.refresh();
  const shown = () => phone.record('patient', id).contraindications;
  expect(shown()).toBe('Open wound\nPregnant');
  await phone.workspace.resolveConflict(phone.unsent()[1].id, {
    contraindications: 'Pregnant',
  });
  expect(shown()).toBe('Pregnant');
});

test('a stalled photo holds up no request, edit, other photo or download', async () => {
  const {therapist, patient, path} = await withRequest(bench.server);
  const other = await therapist.post('/patients', {name: 'Other'});
  const phone = await bench.phoneOf(therapist);
  let uploads = 0;
  phone.network = (url, options) =>
    url.endsWith('/files') && !uploads++
      ? new Promise(() => {})
      : fetch(url, options);
  await phone.workspace.queueEdit(attachment(other.id));
  await until(() => uploads);

  await phone.write({method: 'POST', path: `${path}/accept`});
  await phone.workspace.queueEdit(followUp(other.id, 'Walks well'));
  await phone.workspace.queueEdit(attachment(patient.id));
  await until(() => phone.unsent().length === 1);
  await therapist.patch(`/patients/${other.id}`, {notes: 'News'});
  phone.workspace.wake();
  await until(() => phone.record('patient', other.id).notes === 'News');
});

test('a message, and closing the consultation, wait for the photo that was sent before them', async () => {
  const {therapist, patient, path} = await withRequest(bench.server);
  await therapist.post(`${path}/accept`);
  const phone = await bench.phoneOf(therapist);
  const release = stallUploads(phone);
  const first = chatEdit(patient.id, newId(), {photo});
  await phone.workspace.queueEdit(first);
  await phone.workspace.queueEdit(
    chatEdit(patient.id, newId(), {text: 'Like this'}),
  );
  const closing = phone.write({
    method: 'POST',
    path: `${path}/close`,
    inOrderOf: first.inOrderOf,
  });
  await phone.workspace.queueEdit(followUp(patient.id, 'Passes them'));
  await until(() => phone.unsent().length === 2);
  expect(await chatOf(patient)).toEqual([]);

  release();
  await closing;
  expect(await chatOf(patient)).toEqual(['image', 'Like this']);
  expect(await therapist.list('/consultations')).toMatchObject([
    {status: 'closed'},
  ]);
});

test('a stalled photo can be discarded: the next message goes, and the photo never does', async () => {
  const therapist = await bench.server.therapist();
  const patient = await bench.server.linkedPatient(therapist);
  const phone = await bench.phoneOf(therapist);
  const release = stallUploads(phone);
  for (const content of [{photo}, {text: 'Stop for today'}]) {
    await phone.workspace.queueEdit(chatEdit(patient.id, newId(), content));
  }
  const sending = phone.workspace.refresh();
  await phone.workspace.download();
  await phone.workspace.discardEdit(phone.unsent()[0].id);
  await until(() => phone.unsent().length === 0);
  release();
  await sending;
  expect(await chatOf(patient)).toEqual(['Stop for today']);
});

test('with no socket, news is asked for each minute', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  await phone.workspace.wake();
  await therapist.patch(path, {notes: 'News'});
  await phone.workspace.passMinute();
  expect(phone.record('patient', id).notes).toBe('News');
});

test('an urgent edit goes first, but not before one that changes the same thing', async () => {
  const {phone, id} = await bench.caseload();
  phone.cutNetwork();
  const care = (name, isUrgent) => ({
    ...followUp(id, name),
    path: `/patients/${id}/${name}`,
    shows: [{kind: 'patient', id, set: {care: name}}],
    isUrgent,
  });
  await phone.workspace.queueEdit(followUp(id, 'Routine'));
  for (const edit of [
    care('first', true),
    care('second'),
    care('third', true),
  ]) {
    await phone.workspace.queueEdit(edit);
  }
  await phone.workspace.refresh();
  const sent = [];
  phone.network = (url, options) => {
    if (options.method === 'GET') return fetch(url, options);
    sent.push(url.split('/').at(-1));
    return Response.json({});
  };
  await phone.workspace.refresh();
  expect(sent).toEqual(['first', 'follow-ups', 'second', 'third']);
});

test('a full disk does not stop saved edits from being sent', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  phone.cutNetwork();
  for (const findings of ['One', 'Two']) {
    await phone.workspace.queueEdit(followUp(id, findings));
  }
  phone.beforeStorage = ({method}) => {
    if (method === 'setMany') throw new Error('The disk is full.');
  };
  phone.restoreNetwork();
  await phone.workspace.refresh();
  expect(await therapist.list(`${path}/follow-ups`)).toHaveLength(2);

  phone.beforeStorage = () => {};
  await phone.restart();
  await phone.workspace.refresh();
  expect(await therapist.list(`${path}/follow-ups`)).toHaveLength(2);
});

test('an app that is too old for its server says so, and its edits go once it is updated', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  phone.network = (url, options) =>
    fetch(url, {
      ...options,
      headers: {...options.headers, 'app-protocol': '0'},
    });
  await phone.workspace.queueEdit(followUp(id, 'Kept'));
  await phone.workspace.wake();
  expect(phone.state.status).toMatchObject({isAppTooOld: true, isFresh: false});
  expect(phone.unsent()).toMatchObject([{state: 'waiting'}]);

  phone.restoreNetwork();
  await phone.workspace.refresh();
  expect(phone.state.status.isAppTooOld).toBe(false);
  expect(await therapist.list(`${path}/follow-ups`)).toHaveLength(1);
});
