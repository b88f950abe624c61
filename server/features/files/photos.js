import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import pLimit from 'p-limit';
import {invalid, tooLarge} from '../../base/core/errors.js';
import {pictureOf, toJpeg} from './pictures.js';

const MOST_DECODING_BYTES = 300_000_000;
const LIGHT_DECODING_BYTES = 50_000_000;
const LINES_HELD = 2048;
const LONGEST_SIDE = 2560;
const THUMBNAIL_SIDE = 400;
const CONVERTER = fileURLToPath(new URL('convert-picture.js', import.meta.url));

function refuse(error) {
  // The converter could not start or was killed, which is no fault of the photo's.
  if (error.syscall || error.signal) throw error;
  if (/pixel limit/.test(error.message)) {
    throw tooLarge('A photo may have at most 100 megapixels.');
  }
  throw invalid({file: 'This is not a whole JPEG, PNG or WebP image.'});
}

/** An estimate. Progressive pictures and WebP are held whole, and a plain JPEG shrinks as it is read. */
function bytesToDecode({format, width, height, channels, depth, ...kind}) {
  const pixels = width * height;
  if (format === 'webp') return pixels * 4;
  if (format === 'jpeg') {
    const samples = kind.chromaSubsampling === '4:2:0' ? 1.5 : channels;
    return kind.isProgressive ? pixels * samples * 2 : pixels / 2;
  }
  const lines =
    Math.min(height, LINES_HELD) + (kind.isProgressive ? height : 0);
  return width * lines * channels * (depth === 'uchar' ? 1 : 2);
}

const inLightLane = pLimit(2);
const inCostlyLane = pLimit(1);

// A process keeps much of the memory that decoding frees, so this one ends afterwards.
async function toJpegApart(path, side) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [CONVERTER, path, side],
    {encoding: 'buffer', maxBuffer: Infinity, timeout: 60_000},
  );
  return stdout;
}

/** An upright JPEG and its thumbnail, with no location or other metadata. */
export async function cleanPhoto(path) {
  const bytes = bytesToDecode(await pictureOf(path).metadata().catch(refuse));
  if (bytes > MOST_DECODING_BYTES) {
    throw tooLarge(
      'This photo takes too much memory to open. Make it smaller, or save it as a JPEG that is not progressive.',
    );
  }
  const converted =
    bytes > LIGHT_DECODING_BYTES
      ? inCostlyLane(toJpegApart, path, LONGEST_SIDE)
      : inLightLane(toJpeg, path, LONGEST_SIDE);
  const photo = await converted.catch(refuse);
  return {photo, thumbnail: await inLightLane(toJpeg, photo, THUMBNAIL_SIDE)};
}
