import {buffer} from 'node:stream/consumers';
import {pictureOf} from '#domain/exercises/lookup.js';
import {httpsAddress} from '#domain/fields.js';
import {doseSentence} from '#domain/plans/dose.js';
import {pictureSvg} from '../exercises/pictures.js';
import {fileIdOf, thumbnailKey} from '../files/store.js';

const SIDES = {left: 'Left side', right: 'Right side', both: 'Both sides'};
// A longer address makes a code too fine to scan at this size.
const LONGEST_IN_A_CODE = 300;

// The page opens without a token, so it carries the photo itself.
async function photoData({services}, url) {
  const stream = await services.storage.get(thumbnailKey(fileIdOf(url)));
  return `data:image/jpeg;base64,${(await buffer(stream)).toString('base64')}`;
}

/** An uploaded video needs the patient's app, so only a link gets a code. */
async function videoOf(url) {
  if (!url) return null;
  if (!httpsAddress.safeParse(url).success || url.length > LONGEST_IN_A_CODE) {
    return {code: null};
  }
  const {default: QRCode} = await import('qrcode');
  return {code: await QRCode.toString(url, {type: 'svg', margin: 2})};
}

/** An item with what the handout shows of it. */
export async function printedItem(ctx, item) {
  const picture = pictureOf(item);
  return {
    ...item,
    dose: doseSentence(item),
    sideName: SIDES[item.side],
    photo: picture?.photoUrl && (await photoData(ctx, picture.photoUrl)),
    drawing: picture && !picture.photoUrl && pictureSvg(picture),
    isFromLibrary: Boolean(picture?.exerciseId),
    video: await videoOf(item.videoUrl),
  };
}
