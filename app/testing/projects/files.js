import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const inApp = (...parts) => join(__dirname, '../..', ...parts);

export const read = (...parts) => readFileSync(inApp(...parts), 'utf8');

export const matchesOf = (pattern, text) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

export const textFonts = readdirSync(inApp('src/assets/fonts')).filter((name) =>
  name.endsWith('.ttf'),
);

/** All of the app's own code that reaches a phone. */
export const phoneSource = readdirSync(inApp('src'), {recursive: true})
  .filter(
    (path) => path.endsWith('.js') && !/\.(test|web)\.js$|testing/.test(path),
  )
  .map((path) => read('src', path))
  .join('\n');

const NEEDS = [
  {use: 'fetch(', android: ['INTERNET']},
  {use: '@react-native-community/netinfo', android: ['ACCESS_NETWORK_STATE']},
  {use: 'launchCamera', android: ['CAMERA'], ios: ['NSCameraUsageDescription']},
  {use: 'launchImageLibrary', ios: ['NSPhotoLibraryUsageDescription']},
  {
    use: 'react-native-webrtc',
    android: [
      'CAMERA',
      'RECORD_AUDIO',
      'MODIFY_AUDIO_SETTINGS',
      'ACCESS_NETWORK_STATE',
    ],
    ios: ['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'],
  },
  {
    use: 'react-native-incall-manager',
    android: ['WAKE_LOCK', 'VIBRATE', 'BLUETOOTH', 'BLUETOOTH_CONNECT'],
  },
  {use: 'notifee.requestPermission', android: ['POST_NOTIFICATIONS']},
];

/** The permissions that the code's use of native libraries calls for. */
export function permissionsNeededOn(platform) {
  const used = NEEDS.filter(({use}) => phoneSource.includes(use));
  return [...new Set(used.flatMap((need) => need[platform] ?? []))].sort();
}
