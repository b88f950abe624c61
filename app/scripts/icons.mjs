// Draws the phones' and the browser's bitmap icons from web/icon.svg.
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const rounded = readFileSync(inApp('web/icon.svg'), 'utf8');
const square = rounded.replace(/ rx="\d+"/, '');
const IOS_IMAGES = 'ios/RemoteRehab/Images.xcassets';

const drawing = (svg, size) =>
  sharp(Buffer.from(svg), {density: 720}).resize(size);

await drawing(rounded, 192).toFile(
  inApp('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png'),
);
// iOS rounds the corners itself, and refuses an icon with transparency.
await drawing(square, 1024)
  .removeAlpha()
  .toFile(inApp(`${IOS_IMAGES}/AppIcon.appiconset/icon.png`));
await drawing(rounded.replace(/<rect .*?>/, ''), 480).toFile(
  inApp(`${IOS_IMAGES}/LaunchMark.imageset/mark.png`),
);

await drawing(rounded, 192).toFile(inApp('web/public/icon-192.png'));
await drawing(rounded, 512).toFile(inApp('web/public/icon-512.png'));
await drawing(square, 512).toFile(inApp('web/public/icon-square.png'));
