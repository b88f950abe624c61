import {Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {PERMISSIONS, request} from 'react-native-permissions';
import {RING_SECONDS} from '#domain/consultations/calls.js';

const ANDROID_12 = 31;
const PULSE_MS = 1000;
// The library plays a pattern once, so this one lasts for the whole ring.
const VIBRATION = [0, ...Array(RING_SECONDS).fill(PULSE_MS)];
// iOS does not share the user's ringtone, and Apple may refuse an app that plays a system file.
const TONE = Platform.select({android: '_DEFAULT_', ios: '_BUNDLE_'});

export const startRinging = () => InCallManager.startRingtone(TONE, VIBRATION);

export const stopRinging = () => InCallManager.stopRingtone();

/** Without this permission Android passes over a Bluetooth headset. The call goes ahead either way. */
export async function askToUseHeadset() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT).catch(() => {});
}

/** Video mode uses the loudspeaker unless a headset is in, and keeps the screen on. */
export const startCallAudio = () => InCallManager.start({media: 'video'});

export const stopCallAudio = () => InCallManager.stop();
