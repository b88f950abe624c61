// Usage: node convert-picture.js <path> <longest side>. It writes a JPEG to standard output.
import {toJpeg} from './pictures.js';

const [path, side] = process.argv.slice(2);
process.stdout.write(await toJpeg(path, Number(side)));
