import isEmpty from 'lodash/isEmpty.js';
import {mergeEdit} from '#domain/learning/edits.js';
import {conflict} from '../../base/core/errors.js';

/** The fields that an edit changes. A field that another device changed too refuses it. */
export function changesOf(stored, edit) {
  const {changes, clashes} = mergeEdit(stored, edit);
  if (isEmpty(clashes)) return changes;
  throw conflict('conflict', 'This was changed on another device.', {
    current: clashes,
  });
}
