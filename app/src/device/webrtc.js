import {RTCPeerConnection, RTCView, mediaDevices} from 'react-native-webrtc';
import {askToUseHeadset} from './callAudio';

export const createPeerConnection = (configuration) =>
  new RTCPeerConnection(configuration);

export async function captureMedia(constraints) {
  const stream = await mediaDevices.getUserMedia(constraints);
  await askToUseHeadset();
  return stream;
}

// Stopping a track only pauses its capturer; release frees the camera.
export const releaseMedia = (stream) => stream.release();

export function StreamView({stream, isOwn = false, style}) {
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit={isOwn ? 'cover' : 'contain'}
      mirror={isOwn}
      zOrder={isOwn ? 1 : 0}
      style={style}
    />
  );
}
