import {errorCodes, pick, types} from '@react-native-documents/picker';
import {keepPickedFile, releasePickedFile} from './pickedFiles';

// Android's file apps often call a CSV file plain text, or an old Excel file.
const TABLES = [types.csv, types.plainText, types.xlsx, types.xls];

/**
 * Lets the user choose a CSV or xlsx file. Gives `{name, size, file, release}`, or null when they
 * back out. `file` goes into FormData as it is, any number of times, until `release()`.
 */
export async function chooseTable() {
  try {
    const [{uri, name, size, type}] = await pick({type: TABLES});
    // Android refuses to upload a part that has no type.
    const file = keepPickedFile({
      uri,
      name: name ?? 'table',
      type: type ?? 'application/octet-stream',
    });
    const release = () => releasePickedFile(file);
    return {name: file.name, size, file, release};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
