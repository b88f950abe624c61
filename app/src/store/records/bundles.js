import {inflateSync} from 'fflate';
import {BUNDLE, namesIn} from '#domain/sync/kinds.js';
import {bytesOfBase64, textOfBytes} from '../../device/bytes';

/** `{kind: record}` */
export const openBundle = (bundle) =>
  JSON.parse(textOfBytes(inflateSync(bytesOfBase64(bundle))));

/** A change for each record that a change brings. */
export function recordsIn(change) {
  if (change.kind !== BUNDLE) return [change];
  const records = change.record && openBundle(change.record);
  return namesIn(change).map((name) => ({
    ...name,
    record: records?.[name.kind] ?? null,
  }));
}
