import {aPlan} from '#domain/plans/testing/items.js';
import {PHOTO} from '../../../../server/testing/people';
import {storeBench} from '../testing/bench';

const bench = storeBench();

const noteOf = (findings) => ({date: '2026-01-05', channel: 'phone', findings});
const findingsOn = async (phone, id) =>
  (await phone.detail('patientFollowUps', id)).items.map(
    ({findings}) => findings,
  );

/** A phone whose first download brought one patient with a note, a photo and a draft. */
async function withBundle() {
  const {therapist, id, path} = await bench.caseload();
  await therapist.post(`${path}/follow-ups`, noteOf('Walks well, 90°'));
  const url = await therapist.upload(PHOTO);
  const photo = await therapist.post(`${path}/attachments`, {url});
  await therapist.post(`${path}/plans`, aPlan());
  const phone = await bench.phoneOf(therapist);
  const rows = async () =>
    (await phone.storage('details').getAllKeys()).map(
      (row) => row.split('/')[1],
    );
  async function restartOffline() {
    await phone.workspace.refresh();
    phone.cutNetwork();
    await phone.restart();
  }
  return {therapist, id, path, photo, phone, rows, restartOffline};
}

test("a first download stores one row for a patient, which a screen's records share one read of", async () => {
  const {id, photo, phone, rows, restartOffline} = await withBundle();
  await restartOffline();
  expect(await rows()).toEqual(['bundle']);

  let reads = 0;
  phone.beforeStorage = ({name}) => (reads += name === 'details');
  const [findings, photos] = await Promise.all([
    findingsOn(phone, id),
    phone.detail('patientPhotos', id),
  ]);
  expect(findings).toEqual(['Walks well, 90°']);
  expect(photos.items).toEqual([photo]);
  expect(reads).toBe(1);
});

test('what changes or goes later is not read from the bundle, and the rest still is', async () => {
  const {therapist, id, path, photo, phone, restartOffline} =
    await withBundle();
  await therapist.delete(`/attachments/${photo.id}`);
  await therapist.post(`${path}/follow-ups`, noteOf('Fell'));
  await restartOffline();
  expect(await phone.detail('patientPhotos', id)).toBeNull();
  expect(await findingsOn(phone, id)).toEqual(['Fell', 'Walks well, 90°']);
  expect((await phone.detail('patientPlans', id)).drafts).toHaveLength(1);
});

test('a new download replaces the rows that overrode the old bundle, and what is on the screen', async () => {
  const {therapist, id, path, phone, rows, restartOffline} = await withBundle();
  await therapist.post(`${path}/follow-ups`, noteOf('Fell'));
  await phone.workspace.refresh();
  expect(await rows()).toContain('patientFollowUps');
  await phone.storage('records').setItem(`${therapist.id}/shard/3`, 'AAAA');
  phone.cutNetwork();
  await phone.restart();
  expect(await findingsOn(phone, id)).toHaveLength(2);

  await therapist.post(`${path}/follow-ups`, noteOf('Better'));
  phone.restoreNetwork();
  await phone.workspace.refresh();
  expect(await findingsOn(phone, id)).toHaveLength(3);
  await restartOffline();
  expect(await findingsOn(phone, id)).toHaveLength(3);
  expect(await rows()).toEqual(['bundle']);
});

test('a damaged bundle is said to be so offline, and its records are fetched online', async () => {
  const {therapist, id, phone, restartOffline} = await withBundle();
  await phone
    .storage('details')
    .setItem(`${therapist.id}/bundle/${id}`, 'AAAA');
  await restartOffline();
  expect(await phone.detail('patientFollowUps', id)).toBeNull();
  expect(phone.state.status.isCopyWhole).toBe(false);

  phone.restoreNetwork();
  await restartOffline();
  expect(await findingsOn(phone, id)).toEqual(['Walks well, 90°']);
});

test("a deleted patient's bundle leaves the disk", async () => {
  const {therapist, path, rows, restartOffline} = await withBundle();
  await therapist.delete(path);
  await restartOffline();
  expect(await rows()).toEqual([]);
});

test('records that come a page before their patient stay, though one of them is empty', async () => {
  const {therapist, phone, restartOffline} = await withBundle();
  const {id} = await therapist.post('/patients', {name: 'Ada'});
  const path = `/patients/${id}`;
  await therapist.post(`${path}/follow-ups`, noteOf('Fell'));
  const url = await therapist.upload(PHOTO);
  const photo = await therapist.post(`${path}/attachments`, {url});
  await therapist.delete(`/attachments/${photo.id}`);
  await therapist.patch(path, {name: 'Ada B'});
  phone.network = (address, options) =>
    fetch(address.replace('/sync?', '/sync?limit=1&'), options);
  await restartOffline();
  expect(await findingsOn(phone, id)).toEqual(['Fell']);
});
