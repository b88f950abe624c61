// The pickers leave plain copies of what was picked, on Android with the original's EXIF.
import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';

const PLACES = {
  android: () => ({
    folder: Dirs.CacheDir,
    copies: /^rn_image_picker_lib_temp_/,
  }),
  // The document picker's copies are in "<bundle id>-Inbox".
  ios: () => ({
    folder: Dirs.LibraryDir.replace(/Library$/, 'tmp'),
    copies: /\.(jpe?g|png|gif|heic|webp|mov|mp4|m4v)$|-Inbox$/i,
  }),
};

const inUse = new Set();

const isInUse = (name) =>
  [...inUse].some((uri) => decodeURI(uri).split('/').includes(name));

/** Never rejects: a copy that is left now goes with the next pick, sign-out or start. */
export async function removePickedFiles() {
  const {folder, copies} = PLACES[Platform.OS]();
  const names = await FileSystem.ls(folder).catch(() => []);
  await Promise.allSettled(
    names
      .filter((name) => copies.test(name) && !isInUse(name))
      .map((name) => FileSystem.unlink(`${folder}/${name}`)),
  );
}

/** Spares a file that is about to be uploaded, until it is released. */
export function keepPickedFile(file) {
  inUse.add(file.uri);
  return file;
}

export function releasePickedFile(file) {
  inUse.delete(file.uri);
  return removePickedFiles();
}

export function releaseAllPickedFiles() {
  inUse.clear();
  return removePickedFiles();
}
