import {storeBench} from './testing/bench';
import {until} from './testing/phone';

const bench = storeBench();

const readsConversations = ({method, input}) =>
  method === 'getMany' && input[0].includes('conversation-shard');

async function afterAConversation() {
  const therapist = await bench.server.therapist();
  const {id} = await bench.server.linkedPatient(therapist);
  await therapist.post(`/patients/${id}/consultations`, {});
  const phone = await bench.phoneOf(therapist);
  await phone.kill();
  phone.cutNetwork();
  return {phone, id};
}

test('the patients are there before the conversations, which follow offline', async () => {
  const {phone, id} = await afterAConversation();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.beforeStorage = (call) => readsConversations(call) && held;
  await phone.start();
  expect(phone.record('patient', id)).not.toBeNull();
  expect(phone.state.status.hasConversations).toBe(false);

  release();
  await until(() => phone.state.status.hasConversations);
  expect(phone.record('conversation', id).consultation.status).toBe('open');
});

test('nothing is downloaded until the conversations could be read', async () => {
  const {phone, id} = await afterAConversation();
  phone.restoreNetwork();
  phone.beforeStorage = (call) => {
    if (readsConversations(call)) throw new Error('The disk is busy.');
  };
  await phone.start();
  expect(await phone.workspace.refresh()).toBe(false);

  phone.beforeStorage = () => {};
  expect(await phone.workspace.refresh()).toBe(true);
  expect(phone.record('conversation', id).consultation.status).toBe('open');
});

test('damaged conversations are downloaded again', async () => {
  const {phone, id} = await afterAConversation();
  const storage = phone.storage('records');
  const rows = await storage.getAllKeys();
  await storage.setItem(
    rows.find((row) => row.includes('conversation-shard')),
    'AAAA',
  );
  phone.restoreNetwork();
  await phone.start();
  await phone.workspace.refresh();
  expect(phone.record('conversation', id).consultation.status).toBe('open');
  expect(phone.record('patient', id)).not.toBeNull();
});
