import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';

/** The fields of `edited` that are given and differ from those of `start`. */
export const differing = (start, edited) =>
  pickBy(
    edited,
    (value, field) => value !== undefined && !isEqual(value, start[field]),
  );

/** What an edit writes, and the stored value of each field that another device changed too. */
export function mergeFields(stored, {base = {}, ...edit}) {
  const changes = differing(stored, differing(base, edit));
  const clashes = pickBy(
    stored,
    (value, field) =>
      field in changes &&
      base[field] !== undefined &&
      !isEqual(base[field], value),
  );
  return {changes, clashes};
}
