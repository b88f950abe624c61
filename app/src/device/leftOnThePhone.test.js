// What the pickers and the keychain still hold afterwards.
import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PHOTO} from '../../../server/testing/people';
import {
  control,
  renderApp,
  signInOnThisPhone,
  tap,
  withServer,
} from '../../testing';
import {willPickDocument} from '../../testing/fakes/documentPicker';
import {Dirs, files, HOME} from '../../testing/fakes/fileAccess';
import {willPick} from '../../testing/fakes/imagePicker';
import {keychain} from '../../testing/fakes/keychain';
import {api} from '../services/api';
import {holdClient} from '../store/sharedClient';
import {chooseTable} from './filePicker';
import {choosePhoto, chooseVideo, takePhoto} from './mediaPicker';

const server = withServer();
const VIDEO = readFileSync(
  require.resolve('../../../server/stand-in/sample/lesson.mp4'),
);
const NOT_OURS = Platform.select({
  android: `${Dirs.CacheDir}/http-cache/journal`,
  ios: `${HOME}/tmp/CFNetworkDownload_1.tmp`,
});
const copies = () =>
  [...files.keys()].filter(
    (path) => path.startsWith(HOME) && path !== NOT_OURS,
  );

beforeEach(() => {
  keychain.items.clear();
  files.clear();
  files.set(NOT_OURS, Buffer.from(''));
});
afterEach(() => expect(files.has(NOT_OURS)).toBe(true));

test.each([
  ['taken', takePhoto, launchCamera],
  ['chosen', choosePhoto, launchImageLibrary],
])('a photo that is %s leaves no file', async (_how, pick, launch) => {
  willPick(launch, PHOTO, 'image/png');
  expect(await pick()).toBe(
    `data:image/png;base64,${PHOTO.toString('base64')}`,
  );
  expect(copies()).toEqual([]);
});

test('a video outlasts another pick, and goes once it is uploaded', async () => {
  await signInOnThisPhone(await server.therapist());
  willPick(launchImageLibrary, VIDEO, 'video/mp4');
  const video = await chooseVideo();
  willPick(launchImageLibrary, PHOTO, 'image/png');
  await choosePhoto();
  expect(copies()).toHaveLength(1);

  const {client, started, release} = holdClient();
  await started;
  const {dispatch} = client.getState().workspace.store;
  const {data} = await dispatch(api.endpoints.uploadVideo.initiate(video));
  await new Promise(setImmediate);
  release();
  expect(data.url).toMatch(/^\/api\/files\//);
  expect(copies()).toEqual([]);
});

test('a table can be read until it is released, and backing out gives nothing', async () => {
  expect(await chooseTable()).toBeNull();
  willPickDocument('Ward 3.csv', Buffer.from('name\nAna'));
  const {name, file, release} = await chooseTable();
  await choosePhoto();
  const form = new FormData();
  form.append('file', file, name);
  expect(await form.get('file').text()).toBe('name\nAna');
  await release();
  expect(copies()).toEqual([]);
});

test('signing out empties the keychain, and removes a file that was never sent', async () => {
  await renderApp(await server.therapist(), 'Me');
  expect([...keychain.items.values()].map((item) => item.accessible)).toEqual(
    Array(2).fill('AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'),
  );
  willPick(launchImageLibrary, VIDEO, 'video/mp4');
  await chooseVideo();

  await tap('Sign out');
  await tap('Sign out');
  await control('Sign in');
  expect([keychain.items.size, copies()]).toEqual([0, []]);
});
