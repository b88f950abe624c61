import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {keepPickedFile, removePickedFiles} from './pickedFiles';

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
const VIDEO = {...COMPATIBLE, mediaType: 'video', formatAsMp4: true};

async function pick(launch, options, take) {
  try {
    const {assets, errorCode} = await launch(options);
    if (errorCode) throw new Error(errorCode);
    return assets?.[0] ? take(assets[0]) : null;
  } finally {
    await removePickedFiles();
  }
}

const pickPhoto = (launch) =>
  pick(launch, PHOTO, ({type, base64}) => `data:${type};base64,${base64}`);

// Photos come as data URIs. Every picker gives null when the user backs out.
export const takePhoto = () => pickPhoto(launchCamera);
export const choosePhoto = () => pickPhoto(launchImageLibrary);

/** Gives a file that FormData takes as it is, until `releasePickedFile`. */
export const chooseVideo = () =>
  pick(launchImageLibrary, VIDEO, ({uri, type, fileName}) =>
    keepPickedFile({uri, type, name: fileName}),
  );
