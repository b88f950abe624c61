// A browser has no ringtone and routes a call's sound by itself.
import noop from 'lodash/noop';

export const startRinging = noop;
export const stopRinging = noop;
export const startCallAudio = noop;
export const stopCallAudio = noop;
