import {invalid} from '../../../base/core/errors.js';

const ZEROS = Buffer.alloc(1024 * 1024);
// Hours of real video need fewer. It ends the walk through a file of tiny parts.
const MOST_STEPS = 500_000;

export const damaged = () =>
  invalid({file: 'This video is cut short or damaged. Choose it again.'});

/** Reads and writes inside a file. Whatever points outside it is damage. */
export class VideoFile {
  #handle;
  #steps = 0;
  #zeroed = 0;

  constructor(handle, size) {
    this.#handle = handle;
    this.size = size;
  }

  #step(start, length) {
    if (++this.#steps > MOST_STEPS || start + length > this.size) {
      throw damaged();
    }
  }

  /** The bytes from `start`, of which there are fewer at the file's end. */
  async read(start, length) {
    this.#step(start, 0);
    const bytes = Buffer.alloc(Math.min(length, this.size - start));
    await this.#handle.read(bytes, 0, bytes.length, start);
    return bytes;
  }

  async write(start, bytes) {
    this.#step(start, bytes.length);
    await this.#handle.write(bytes, 0, bytes.length, start);
  }

  async zero(start, end) {
    this.#zeroed += end - start;
    if (this.#zeroed > 2 * this.size) throw damaged();
    for (let at = start; at < end; at += ZEROS.length) {
      await this.write(at, ZEROS.subarray(0, end - at));
    }
  }

  truncate(size) {
    this.size = size;
    return this.#handle.truncate(size);
  }
}
