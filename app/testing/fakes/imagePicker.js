// react-native-image-picker, with the copies that its Utils.java and ImagePickerManager.mm write.
import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';
import {files, HOME} from './fileAccess';

export const launchCamera = jest.fn(async () => ({didCancel: true}));
export const launchImageLibrary = jest.fn(async () => ({didCancel: true}));

function writeCopy(bytes, extension) {
  const name = `${randomUUID()}.${extension}`;
  const path = Platform.select({
    android: `${HOME}/cache/rn_image_picker_lib_temp_${name}`,
    ios: `${HOME}/tmp/${name}`,
  });
  files.set(path, bytes);
  return path;
}

/** The user's next choice in `launch`. */
export function willPick(launch, bytes, type) {
  launch.mockImplementationOnce(async ({includeBase64}) => {
    const extension = type.split('/')[1];
    // Android also copies the original, and names that copy nowhere in its answer.
    if (Platform.OS === 'android') writeCopy(bytes, extension);
    const path = writeCopy(bytes, extension);
    const asset = {
      uri: `file://${path}`,
      type,
      fileName: `picked.${extension}`,
    };
    if (includeBase64) asset.base64 = bytes.toString('base64');
    return {assets: [asset]};
  });
}
