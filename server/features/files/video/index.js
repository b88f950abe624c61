// Checks that a video is whole, and removes from it where it was filmed. Parts
// are blanked in place, which keeps every offset in the file valid.
import {open} from 'node:fs/promises';
import {fileTypeFromFile} from 'file-type';
import {invalid} from '../../../base/core/errors.js';
import {damaged, VideoFile} from './file.js';
import {cleanMp4} from './mp4.js';
import {cleanWebm} from './webm.js';

const CLEANERS = {
  'video/mp4': cleanMp4,
  'video/quicktime': cleanMp4,
  'video/x-m4v': cleanMp4,
  'video/webm': cleanWebm,
};

/** Changes the file at `path`, and returns its content type. */
export async function cleanVideo(path) {
  const type = await fileTypeFromFile(path).catch(() => null);
  const clean = CLEANERS[type?.mime];
  if (!clean) {
    throw invalid({file: 'This is not an MP4, QuickTime or WebM video.'});
  }
  const handle = await open(path, 'r+');
  try {
    await clean(new VideoFile(handle, (await handle.stat()).size));
  } catch (error) {
    // A length or count in the file pointed outside its own part.
    throw error instanceof RangeError ? damaged() : error;
  } finally {
    await handle.close();
  }
  return type.mime;
}
