import sharp from 'sharp';

const MOST_PIXELS = 100_000_000;

// Users' bytes reach three decoders only, and nothing of them stays in a cache.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((name) => `VipsForeignLoad${name}`),
});
sharp.cache(false);

/** `source` is a path or bytes. */
export const pictureOf = (source) =>
  sharp(source, {limitInputPixels: MOST_PIXELS, failOn: 'error'});

export const toJpeg = (source, side) =>
  pictureOf(source)
    .rotate()
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 85})
    .toBuffer();
