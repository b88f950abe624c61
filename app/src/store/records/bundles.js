import {inflateSync} from 'fflate';
import once from 'lodash/once';
import {BUNDLE_DICTIONARY} from '#domain/sync/bundle.js';
import {BUNDLE, namesIn} from '#domain/sync/kinds.js';
import {bytesOfBase64, bytesOfText, textOfBytes} from '../../device/bytes';

const dictionaryBytes = once(() => bytesOfText(BUNDLE_DICTIONARY));

/** `{kind: record}` */
export function openBundle(bundle) {
  const dictionary = dictionaryBytes();
  return JSON.parse(
    textOfBytes(inflateSync(bytesOfBase64(bundle), {dictionary})),
  );
}

/** A change for each record that a change brings. */
export function recordsIn(change) {
  if (change.kind !== BUNDLE) return [change];
  const records = change.record && openBundle(change.record);
  return namesIn(change).map((name) => ({
    ...name,
    record: records?.[name.kind] ?? null,
  }));
}
