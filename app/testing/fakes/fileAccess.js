// react-native-file-access, on a disk in memory. iOS has no constant for its tmp folder.
import {Platform} from 'react-native';

export const HOME = Platform.select({
  android: '/data/user/0/org.remoterehab.therapist',
  ios: '/var/mobile/Containers/Data/Application/A1',
});

/** Bytes by path. */
export const files = new Map();

export const Dirs = Platform.select({
  android: {CacheDir: `${HOME}/cache`},
  ios: {CacheDir: `${HOME}/Library/Caches`, LibraryDir: `${HOME}/Library`},
});

const under = (folder) =>
  [...files.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`));

export const FileSystem = {
  ls: async (folder) => [
    ...new Set(
      under(folder).map((path) => path.slice(folder.length).split('/')[1]),
    ),
  ],
  async unlink(path) {
    if (under(path).length === 0) throw new Error(`Failed to unlink '${path}'`);
    under(path).forEach((each) => files.delete(each));
  },
};
