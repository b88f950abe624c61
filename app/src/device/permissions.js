import {Platform} from 'react-native';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

export {openSettings} from 'react-native-permissions';

const NATIVE_NAMES = Platform.select({
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
  ios: {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE},
});

/** Asks for 'camera' or 'microphone', and says whether it may be used. */
export const askPermission = async (name) =>
  (await request(NATIVE_NAMES[name])) === RESULTS.GRANTED;
