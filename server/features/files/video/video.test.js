import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../../testing/server.js';
import {VIDEO} from '../../../testing/video.js';
import {cleanEarlierVideos} from '../earlier-videos.js';
import {fileIdOf} from '../store.js';

const server = await startTestServer();
const therapist = await server.register();
after(() => server.stop());

const PLACE = '+48.8577+002.2950/';
const bytesOf = (part) =>
  typeof part === 'string' ? Buffer.from(part, 'latin1') : part;
const join = (...parts) => Buffer.concat(parts.map(bytesOf));
const numbers = (...values) =>
  Buffer.from(Uint32Array.from(values).buffer).swap32();
const box = (type, ...parts) =>
  join(numbers(8 + join(...parts).length), type, ...parts);
const element = (id, ...parts) =>
  join(
    Buffer.from(id, 'hex'),
    Buffer.of(128 + join(...parts).length),
    ...parts,
  );

const stored = async (bytes) =>
  Buffer.from(await therapist.get(await therapist.upload(bytes, 'video/mp4')));
const assertDamaged = (bytes) =>
  assert.rejects(therapist.upload(bytes, 'video/mp4'), {
    status: 422,
    message: /cut short/,
  });

/** The sample's own box of this type, with its head. */
function boxOfSample(type) {
  const start = VIDEO.indexOf(type) - 4;
  return VIDEO.subarray(start, start + VIDEO.readUInt32BE(start));
}

const timedPlaces = (start) =>
  box(
    'trak',
    box(
      'mdia',
      box('hdlr', numbers(0, 0), 'meta'),
      box(
        'minf',
        box(
          'stbl',
          box('stsc', numbers(0, 2, 1, 1, 1, 2, 2, 1)),
          box('stsz', numbers(0, 0, 3, ...Array(3).fill(PLACE.length))),
          box('stco', numbers(0, 2, start, start + PLACE.length + 4)),
        ),
      ),
    ),
  );

test('an MP4 loses its place, wherever it is written, and nothing that plays', async () => {
  const movie = boxOfSample('moov');
  const frames = join(
    boxOfSample('ftyp'),
    box('free', Buffer.alloc(movie.length - 8)),
    VIDEO.subarray(boxOfSample('ftyp').length + movie.length),
  );
  const track = boxOfSample('trak');
  const filmed = join(
    frames,
    box('mdat', PLACE, 'kept', PLACE, PLACE, 'kept'),
    box('uuid', 'x'.repeat(16), `<exif:GPSLatitude>${PLACE}`),
    box(
      'moov',
      boxOfSample('mvhd'),
      box('trak', track.subarray(8), box('udta', box('loci', PLACE))),
      timedPlaces(frames.length + 8),
      box('udta', box('©xyz', PLACE)),
      box('meta', box('ilst', PLACE)),
    ),
    `A camera's own trailer ${PLACE}`,
  );
  const cleaned = await stored(filmed);
  assert.doesNotMatch(cleaned.toString('latin1'), /48\.85|2950/);
  assert.ok(cleaned.subarray(0, frames.length).equals(frames));
  assert.equal(
    cleaned.indexOf(track.subarray(8)),
    filmed.indexOf(track.subarray(8)),
  );
  assert.equal(cleaned.toString('latin1').match(/kept/g).length, 2);
});

test('an MP4 that is cut short is refused', async () => {
  const lengthAt = VIDEO.indexOf('mdat') - 4;
  for (const end of [32, 100, lengthAt, lengthAt + 5, 50_000, -1]) {
    await assertDamaged(VIDEO.subarray(0, end));
  }
  const openEnded = Buffer.from(VIDEO).fill(0, lengthAt, lengthAt + 4);
  assert.equal((await stored(openEnded)).length, VIDEO.length);
  await assertDamaged(openEnded.subarray(0, -1));
});

test('a WebM loses its tags, and is refused when cut short', async () => {
  const head = element('1a45dfa3', element('4282', 'webm'));
  const frames = element('1f43b675', element('a3', 'a frame'));
  const tags = element('1254c367', PLACE);
  const ofUnknownSize = Buffer.from('18538067ff', 'hex');
  for (const webm of [
    join(head, element('18538067', tags, frames)),
    join(head, ofUnknownSize, tags, frames),
  ]) {
    const cleaned = await stored(webm);
    const start = webm.indexOf(tags);
    assert.equal(cleaned[start], 0xec, 'a Void element stands there');
    assert.ok(!cleaned.includes(PLACE));
    assert.ok(cleaned.subarray(start + tags.length).equals(frames));
    await assertDamaged(webm.subarray(0, -1));
  }
});

test('a video from an earlier release loses its place, and a damaged or lost one is tried once', async (t) => {
  const {services} = server;
  async function storedAsSent(bytes, {isLost} = {}) {
    const url = await therapist.upload(VIDEO, 'video/mp4');
    if (isLost) await services.storage.remove(fileIdOf(url));
    else await services.storage.put(fileIdOf(url), new Blob([bytes]));
    await services.db
      .updateTable('files')
      .set({bytes: bytes.length, awaitsCleaning: true})
      .where('id', '=', fileIdOf(url))
      .execute();
    return async () => Buffer.from(await therapist.get(url));
  }
  const logged = t.mock.method(services, 'logError', () => {});
  const cut = VIDEO.subarray(0, 50_000);
  const readFilmed = await storedAsSent(join(VIDEO, `A trailer ${PLACE}`));
  const readCut = await storedAsSent(cut);
  await storedAsSent(VIDEO, {isLost: true});
  await cleanEarlierVideos(services);
  assert.ok((await readFilmed()).equals(await stored(VIDEO)));
  assert.ok((await readCut()).equals(cut));

  logged.mock.resetCalls();
  await cleanEarlierVideos(services);
  assert.equal(logged.mock.callCount(), 0);
});
