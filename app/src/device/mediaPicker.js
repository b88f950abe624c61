import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

const LONGEST_SIDE = 2560;

// These make iOS hand over JPEG and H.264, not HEIC and HEVC.
const COMPATIBLE = {assetRepresentationMode: 'compatible'};
const PHOTO = {
  ...COMPATIBLE,
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE,
  maxHeight: LONGEST_SIDE,
  quality: 0.8,
  includeBase64: true,
};

async function pick(launch, options) {
  const {assets, errorCode} = await launch(options);
  if (errorCode) throw new Error(errorCode);
  return assets?.[0] ?? null;
}

async function pickPhoto(launch) {
  const photo = await pick(launch, PHOTO);
  return photo && `data:${photo.type};base64,${photo.base64}`;
}

// Photos come as data URIs. Every picker gives null when the user backs out.
export const takePhoto = () => pickPhoto(launchCamera);
export const choosePhoto = () => pickPhoto(launchImageLibrary);

/** Gives a file that FormData takes as it is. */
export async function chooseVideo() {
  const video = await pick(launchImageLibrary, {
    ...COMPATIBLE,
    mediaType: 'video',
    formatAsMp4: true,
  });
  return video && {uri: video.uri, type: video.type, name: video.fileName};
}
