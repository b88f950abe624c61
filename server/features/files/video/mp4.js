// MP4 and QuickTime (ISO 14496-12). Cameras write the place in boxes of many
// names, and in timed tracks, so only what plays picture and sound is kept.
import {invalid} from '../../../base/core/errors.js';
import {damaged} from './file.js';

const KEPT = {
  file: ['ftyp', 'styp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'wide'],
  moov: ['mvhd', 'trak', 'mvex', 'iods'],
  trak: ['tkhd', 'edts', 'mdia', 'tapt'],
};
const PLAYED_TRACKS = ['vide', 'soun'];
const LARGEST_TABLE = 8 * 1024 * 1024;

/** The box at `start`. Its `end` may lie past `limit`. */
async function boxAt(file, start, limit) {
  const head = await file.read(start, 16);
  const type = head.toString('latin1', 4, 8);
  const size = head.readUInt32BE();
  if (size === 1) {
    const end = start + Number(head.readBigUInt64BE(8));
    return {type, start, body: start + 16, end};
  }
  return {type, start, body: start + 8, end: size ? start + size : limit};
}

/** The whole boxes in `parent`, and the one that breaks off, if any. */
async function scan(file, {body, end}) {
  const boxes = [];
  for (let at = body; at + 8 <= end; at = boxes.at(-1).end) {
    const box = await boxAt(file, at, end);
    if (box.end > end || box.end < box.body) return {boxes, broken: box};
    boxes.push(box);
  }
  return {boxes};
}

async function boxesIn(file, parent) {
  const {boxes, broken} = await scan(file, parent);
  if (broken) throw damaged();
  return boxes;
}

const named = (boxes, ...types) => boxes.find(({type}) => types.includes(type));

async function boxUnder(file, parent, [type, ...deeper]) {
  const box = named(await boxesIn(file, parent), type);
  if (!box) throw damaged();
  return deeper.length ? boxUnder(file, box, deeper) : box;
}

function contentOf(file, box) {
  if (!box || box.end - box.body > LARGEST_TABLE) throw damaged();
  return file.read(box.body, box.end - box.body);
}

async function blank(file, {start, body, end}) {
  await file.write(start + 4, Buffer.from('free'));
  await file.zero(body, end);
}

async function blankOthers(file, boxes, kept) {
  for (const box of boxes) {
    if (!kept.includes(box.type)) await blank(file, box);
  }
}

/** Where a track's samples lie: `{start, end}` for each chunk of them. */
async function chunksOf(file, track) {
  const tables = await boxesIn(
    file,
    await boxUnder(file, track, ['mdia', 'minf', 'stbl']),
  );
  const offsetBox = named(tables, 'stco', 'co64');
  const offsets = await contentOf(file, offsetBox);
  const runs = await contentOf(file, named(tables, 'stsc'));
  const sizes = await contentOf(file, named(tables, 'stsz'));
  const offsetOf = (chunk) =>
    offsetBox.type === 'co64'
      ? Number(offsets.readBigUInt64BE(8 + 8 * chunk))
      : offsets.readUInt32BE(8 + 4 * chunk);
  const startsRun = (run, chunk) =>
    run < runs.readUInt32BE(4) && runs.readUInt32BE(8 + 12 * run) === chunk + 1;
  const commonSize = sizes.readUInt32BE(4);

  return (function* () {
    let [run, sample] = [0, 0];
    for (let chunk = 0; chunk < offsets.readUInt32BE(4); chunk++) {
      if (startsRun(run + 1, chunk)) run++;
      const count = runs.readUInt32BE(12 + 12 * run);
      const start = offsetOf(chunk);
      let end = start + count * commonSize;
      for (let left = commonSize ? 0 : count; left > 0; left--) {
        end += sizes.readUInt32BE(12 + 4 * sample++);
      }
      yield {start, end};
    }
  })();
}

async function kindOf(file, track) {
  const handler = await boxUnder(file, track, ['mdia', 'hdlr']);
  return (await contentOf(file, handler)).toString('latin1', 8, 12);
}

/** Returns the track's kind. */
async function cleanTrack(file, track, {isFragmented}) {
  const kind = await kindOf(file, track);
  if (PLAYED_TRACKS.includes(kind)) {
    // A recording that broke off can have a last box of no stated length.
    if (kind === 'vide') {
      for (const {end} of await chunksOf(file, track)) {
        if (end > file.size) throw damaged();
      }
    }
    await blankOthers(file, await boxesIn(file, track), KEPT.trak);
  } else if (isFragmented) {
    throw invalid({
      file: 'This video holds data that may say where it was filmed, and that cannot be removed. Export it as an ordinary MP4.',
    });
  } else {
    for (const {start, end} of await chunksOf(file, track)) {
      await file.zero(start, end);
    }
    await blank(file, track);
  }
  return kind;
}

export async function cleanMp4(file) {
  const {boxes, broken} = await scan(file, {body: 0, end: file.size});
  const movie = named(boxes, 'moov');
  const isWhole =
    movie &&
    named(boxes, 'mdat') &&
    boxes.at(-1).type !== 'moof' &&
    !KEPT.file.includes(broken?.type);
  if (!isWhole) throw damaged();
  // Some cameras append data of their own after the last box.
  await file.truncate(boxes.at(-1).end);

  const parts = await boxesIn(file, movie);
  const isFragmented = Boolean(named(parts, 'mvex'));
  const kinds = [];
  for (const track of parts.filter(({type}) => type === 'trak')) {
    kinds.push(await cleanTrack(file, track, {isFragmented}));
  }
  if (!kinds.includes('vide')) {
    throw invalid({file: 'This file has no picture. Choose a video.'});
  }
  await blankOthers(file, parts, KEPT.moov);
  await blankOthers(file, boxes, KEPT.file);
}
