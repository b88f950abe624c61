import {useEffect, useRef} from 'react';
import {View} from 'react-native';

const WHOLE_PICTURE = {width: '100%', height: '100%', objectFit: 'contain'};
const MIRROR = {...WHOLE_PICTURE, objectFit: 'cover', transform: 'scaleX(-1)'};

export const createPeerConnection = (configuration) =>
  new RTCPeerConnection(configuration);

export const captureMedia = (constraints) =>
  navigator.mediaDevices.getUserMedia(constraints);

export function releaseMedia(stream) {
  for (const track of stream.getTracks()) track.stop();
}

export function StreamView({stream, isOwn = false, style}) {
  const video = useRef(null);
  useEffect(() => {
    video.current.srcObject = stream;
  }, [stream]);
  return (
    <View style={style}>
      <video
        ref={video}
        autoPlay
        playsInline
        muted={isOwn}
        style={isOwn ? MIRROR : WHOLE_PICTURE}
      />
    </View>
  );
}
