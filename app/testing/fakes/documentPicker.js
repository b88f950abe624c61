// @react-native-documents/picker in its import mode: iOS copies the file, and Android lends it.
import {Platform} from 'react-native';
import {files, HOME} from './fileAccess';

const SOURCE =
  '../../../node_modules/@react-native-documents/picker/lib/module';

export const {errorCodes} = jest.requireActual(`${SOURCE}/errors.js`);
export const {types} = jest.requireActual(`${SOURCE}/fileTypes.js`);

export const pick = jest.fn(async () => {
  throw Object.assign(new Error('user canceled the document picker'), {
    code: errorCodes.OPERATION_CANCELED,
  });
});

/** The user's next choice. */
export function willPickDocument(name, bytes, type = 'text/csv') {
  pick.mockImplementationOnce(async () => {
    const isCopy = Platform.OS === 'ios';
    const place = isCopy
      ? `${HOME}/tmp/org.remoterehab.therapist-Inbox/${name}`
      : `content://downloads/${name}`;
    files.set(place, bytes);
    const uri = encodeURI(isCopy ? `file://${place}` : place);
    return [{uri, name, type, size: bytes.length}];
  });
}
