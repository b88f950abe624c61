import pLimit from 'p-limit';
import sharp from 'sharp';
import {invalid, tooLarge} from '../../base/core/errors.js';

const MOST_PIXELS = 100_000_000;
const MOST_DECODING_BYTES = 320_000_000;
const LIGHT_DECODING_BYTES = 40_000_000;
const LINES_HELD = 512;
const LONGEST_SIDE = 2560;
const THUMBNAIL_SIDE = 400;

// Users' bytes reach three decoders only, and nothing of them stays in a cache.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((name) => `VipsForeignLoad${name}`),
});
sharp.cache(false);

const toJpeg = (image, side) =>
  image
    .rotate()
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 85})
    .toBuffer();

function refuse(error) {
  if (/pixel limit/.test(error.message)) {
    throw tooLarge('A photo may have at most 100 megapixels.');
  }
  throw invalid({file: 'This is not a whole JPEG, PNG or WebP image.'});
}

/** Most pictures are decoded some lines at a time, but these kinds only whole. */
function bytesToDecode({format, width, height, channels, depth, ...kind}) {
  const pixels = width * height;
  if (format === 'webp') return pixels * 4;
  if (format === 'jpeg' && kind.isProgressive) {
    return pixels * 2 * (kind.chromaSubsampling === '4:2:0' ? 1.5 : channels);
  }
  const lines = kind.isProgressive ? height : Math.min(height, LINES_HELD);
  return width * lines * channels * (depth === 'uchar' ? 1 : 2);
}

const inLightLane = pLimit(2);
const inCostlyLane = pLimit(1);

/** An upright JPEG and its thumbnail, with no location or other metadata. */
export async function cleanPhoto(path) {
  const source = sharp(path, {limitInputPixels: MOST_PIXELS, failOn: 'error'});
  const bytes = bytesToDecode(await source.metadata().catch(refuse));
  if (bytes > MOST_DECODING_BYTES) {
    throw tooLarge(
      'This photo takes too much memory to open. Make it smaller, or save it as a JPEG that is not progressive.',
    );
  }
  const inLane = bytes > LIGHT_DECODING_BYTES ? inCostlyLane : inLightLane;
  return inLane(async () => {
    const photo = await toJpeg(source, LONGEST_SIDE).catch(refuse);
    return {photo, thumbnail: await toJpeg(sharp(photo), THUMBNAIL_SIDE)};
  });
}
