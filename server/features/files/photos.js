import sharp from 'sharp';
import {invalid, tooLarge} from '../../base/core/errors.js';

const MOST_PIXELS = 100_000_000;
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

/** An upright JPEG and its thumbnail, with no location or other metadata. */
export async function cleanPhoto(path) {
  const source = sharp(path, {limitInputPixels: MOST_PIXELS, failOn: 'error'});
  const photo = await toJpeg(source, LONGEST_SIDE).catch(refuse);
  return {photo, thumbnail: await toJpeg(sharp(photo), THUMBNAIL_SIDE)};
}
