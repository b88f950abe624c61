import {storageKeys} from '../files/store.js';
import {isMissing} from '../../base/storage/storage.js';

/**
 * Copies the bytes of these rows of `files` with `copy(key)`, which gives their
 * count. One bad file must not cost the rest, so it is named and no more.
 */
export async function copyFiles(files, copy) {
  const faults = [];
  for await (const file of files) {
    if (file.discardedAt) continue;
    const sizes = [file.bytes, file.thumbnailBytes];
    for (const [index, key] of storageKeys(file).entries()) {
      const size = await copy(key).catch((error) => {
        if (!isMissing(error)) throw error;
      });
      if (size === sizes[index]) continue;
      const fault =
        size === undefined
          ? 'is missing'
          : `has ${size} of its ${sizes[index]} bytes`;
      faults.push(`The ${file.kind} ${key} ${fault}.`);
    }
  }
  return faults;
}
