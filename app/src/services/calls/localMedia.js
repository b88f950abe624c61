import {captureMedia, releaseMedia} from '../../device/webrtc';

const CONSTRAINTS = {
  audio: true,
  video: {facingMode: 'user', width: 960, height: 540, frameRate: 24},
};
const REFUSALS = ['NotAllowedError', 'SecurityError'];

const mediaError = (mediaProblem) =>
  Object.assign(new Error(mediaProblem), {mediaProblem});

/** The camera and microphone, or an error whose `mediaProblem` says why not. */
export async function openLocalMedia() {
  let stream;
  try {
    stream = await captureMedia(CONSTRAINTS);
  } catch (error) {
    const wasRefused = REFUSALS.includes(error.name);
    throw mediaError(wasRefused ? 'devicesRefused' : 'devicesUnavailable');
  }
  // On a phone, refusing one of the two gives a stream without that track.
  const hasCamera = stream.getVideoTracks().length > 0;
  if (hasCamera && stream.getAudioTracks().length > 0) return stream;
  releaseMedia(stream);
  throw mediaError(hasCamera ? 'microphoneRefused' : 'cameraRefused');
}
