import {PHOTO} from '../../../server/testing/people';
import {api} from '../services/api';
import '../services/files';
import {seenPhotos} from './seenPhotos';
import {storeBench} from './testing/bench';
import {until} from './testing/phone';
import {createVault} from './vault';

const bench = storeBench();

const look = (phone, url) =>
  phone.workspace.store.dispatch(
    api.endpoints.photoData.initiate({url, thumbnail: true}),
  );
const photoRows = async (phone) =>
  Object.entries(await phone.rawRows()).filter(([row]) =>
    row.includes('/files/'),
  );

test('a photo that was seen shows offline after a restart, is encrypted, and goes at sign-out', async () => {
  const {therapist, phone} = await bench.caseload();
  const [seen, unseen] = [
    await therapist.upload(PHOTO),
    await therapist.upload(PHOTO),
  ];
  const {data: photo} = await look(phone, seen);
  const [, sealed] = await until(async () => (await photoRows(phone))[0]);
  expect(sealed + Buffer.from(sealed, 'base64')).not.toContain(
    photo.slice(0, 30),
  );

  phone.cutNetwork();
  await phone.restart();
  expect((await look(phone, seen)).data).toMatch(/^data:image\/jpeg/);
  expect((await look(phone, unseen)).error.code).toBe('offline');

  await phone.client.signOut();
  expect(await phone.rawRows()).toEqual({});
});

test('the oldest photos make room', async () => {
  const {therapist, phone} = await bench.caseload();
  const vault = createVault(
    phone.storage('details'),
    await phone.cipherOf(therapist),
    therapist.id,
  );
  const load = seenPhotos({
    vault,
    request: async () => 'x'.repeat(40),
    mostKept: 100,
  });
  for (const name of ['a', 'b', 'c'])
    await load({path: `/files/${name}`, params: {}});

  const kept = async () =>
    (await photoRows(phone)).map(([row]) => row.split('/').at(-2));
  await until(async () => (await kept()).includes('c'));
  await until(async () => !(await kept()).includes('a'));
  expect(await kept()).toEqual(['b', 'c']);
});
