import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** A key-value database: SQLite on a phone, IndexedDB in a browser. */
export const openStorage = (name) => createAsyncStorage(`remote-rehab-${name}`);
