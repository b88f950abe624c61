// react-native-incall-manager: what is heard and felt, by InCallManagerModule.java and RNInCallManager.m.
import {Platform} from 'react-native';
import {granted} from './permissions';

export const audio = {
  hasHeadset: false,
  tone: null,
  vibrationMs: 0,
  route: null,
};

// AppRTCBluetoothManager gives up at its start without the permission.
const mayUseHeadset = () =>
  Platform.OS === 'ios' || granted.has('android.permission.BLUETOOTH_CONNECT');

export const startRingtone = jest.fn((tone, pattern = []) => {
  const usual = Platform.OS === 'ios' ? 'a system file' : "the user's";
  audio.tone = tone === '_BUNDLE_' ? 'our own' : usual;
  audio.vibrationMs = pattern.reduce((sum, each) => sum + each, 0);
});

export const stopRingtone = jest.fn(() => {
  Object.assign(audio, {tone: null, vibrationMs: 0});
});

export const start = jest.fn(({media}) => {
  const builtIn = media === 'video' ? 'loudspeaker' : 'earpiece';
  audio.route = audio.hasHeadset && mayUseHeadset() ? 'headset' : builtIn;
});

export const stop = jest.fn(() => {
  audio.route = null;
});

export default {startRingtone, stopRingtone, start, stop};
