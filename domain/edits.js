import isEqual from 'lodash/isEqual.js';

/** How edits to a record with these `fields` are told apart and merged. */
export function editRulesFor(fields) {
  const pickFields = (source, isWanted) =>
    Object.fromEntries(
      fields.filter(isWanted).map((field) => [field, source[field]]),
    );

  /** The fields in which `edited` differs from `start`. */
  const changedFields = (start, edited) =>
    pickFields(
      edited,
      (field) =>
        edited[field] !== undefined && !isEqual(edited[field], start[field]),
    );

  /**
   * Merges an edit field by field. A field that the editor left as it was is not
   * written. `clashes` holds the stored value of each field that both sides changed.
   */
  function mergeEdit(stored, {base = {}, ...edit}) {
    const changes = changedFields(stored, changedFields(base, edit));
    const clashes = pickFields(
      stored,
      (field) =>
        field in changes &&
        base[field] !== undefined &&
        !isEqual(base[field], stored[field]),
    );
    return {changes, clashes};
  }

  return {changedFields, mergeEdit};
}
