// Edits that meet another device, another zone or another phone.
import {addDays, dateIn} from '#domain/calendar.js';
import {storeBench} from './testing/bench';
import {followUp, profileEdit} from './testing/edits';

const bench = storeBench();

async function queueOffline(phone, edit, meanwhile) {
  phone.cutNetwork();
  await phone.workspace.queueEdit(edit);
  await meanwhile();
  phone.restoreNetwork();
  await phone.workspace.wake();
}

const booking = (id, nextDate, base) => ({
  method: 'PUT',
  path: `/patients/${id}/next-follow-up`,
  body: {nextDate, base},
  shows: [{kind: 'followUpState', id, create: {id}, set: {nextDate}}],
});

test('a follow-up that was rebooked elsewhere can be moved again', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  const book = (nextDate) =>
    therapist.put(`${path}/next-follow-up`, {nextDate});
  await book('2099-01-01');
  await queueOffline(phone, booking(id, '2099-01-02', '2099-01-01'), () =>
    book('2099-01-03'),
  );
  expect(phone.unsent()[0].error.code).toBe('rebooked');
  expect(phone.record('followUpState', id)).toMatchObject({
    nextDate: '2099-01-03',
    unsent: 'refused',
  });

  await phone.workspace.queueEdit(booking(id, '2099-01-04'));
  await phone.workspace.refresh();
  expect(phone.unsent()).toEqual([]);
  expect(phone.record('followUpState', id).nextDate).toBe('2099-01-04');
});

test('nothing falls due for a patient who was deleted elsewhere', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  await queueOffline(phone, booking(id, '2099-01-02'), () =>
    therapist.delete(path),
  );
  expect(phone.unsent()).toHaveLength(1);
  expect(phone.records('followUpState')).toEqual([]);
});

test('a record whose removal is refused shows again', async () => {
  const owner = await bench.server.therapist();
  const {id, path} = await bench.server.linkedPatient(owner);
  const phone = await bench.phoneOf(owner);
  const shows = [{kind: 'patient', id, remove: true}];
  await queueOffline(phone, {method: 'DELETE', path, shows}, () =>
    expect(phone.record('patient', id)).toBeNull(),
  );
  expect(phone.unsent()[0].state).toBe('refused');
  expect(phone.record('patient', id).name).toBe('Test Patient');
});

// These zones are 25 hours apart, so their dates always differ.
test.each([
  ['east', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'],
  ['west', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'],
])(
  'a follow-up of today is accepted after a flight %s',
  async (_, from, to) => {
    let zone = from;
    const {therapist, phone, id, path} = await bench.caseload({
      deviceTimeZone: () => zone,
    });
    const date = dateIn('Pacific/Kiritimati', Date.now());
    const edit = followUp(id, 'Walks well', {date, nextDate: addDays(date, 7)});
    await queueOffline(phone, edit, async () => {
      zone = to;
      await phone.workspace.wake();
    });
    expect(await therapist.list(`${path}/follow-ups`)).toMatchObject([{date}]);
    expect((await therapist.get('/me')).timeZone).toBe(to);
  },
);

test('a clash on the notes does not stand in the way of the patient’s other business', async () => {
  const {therapist, phone, id, path} = await bench.caseload();
  const edit = profileEdit(phone.record('patient', id), {notes: 'Mine'});
  await queueOffline(phone, edit, () =>
    therapist.patch(path, {notes: 'Theirs'}),
  );
  const request = {method: 'POST', path: `${path}/discharge`, body: {}};
  await phone.write(request);
  expect(phone.record('patient', id).dischargedAt).toBeTruthy();
});

test('a new phone with the files of the old one, but not its keychain, signs in', async () => {
  const {therapist, phone, id} = await bench.caseload();
  await phone.kill();
  await phone.loseKeychain(therapist);
  await phone.start();
  await phone.signIn(therapist.login);
  expect(phone.record('patient', id).notes).toBe('Week 1');
});
