// React Native's FormData takes a file as {uri, name, type}, and reads it from the disk.
import {files} from './fileAccess';

export class PhoneFormData extends FormData {
  append(name, value, ...rest) {
    if (!value?.uri) return super.append(name, value, ...rest);
    const bytes = files.get(decodeURI(value.uri).replace('file://', ''));
    if (!bytes) throw new Error(`There is no file at ${value.uri}`);
    return super.append(name, new Blob([bytes], value), value.name);
  }
}
