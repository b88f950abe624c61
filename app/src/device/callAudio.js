import InCallManager from 'react-native-incall-manager';

export const startRinging = () => InCallManager.startRingtone('_DEFAULT_');

export const stopRinging = () => InCallManager.stopRingtone();

/** Video mode uses the loudspeaker unless a headset is in, and keeps the screen on. */
export const startCallAudio = () => InCallManager.start({media: 'video'});

export const stopCallAudio = () => InCallManager.stop();
