import difference from 'lodash/difference.js';

/**
 * `[from, to]` for each site whose name gave way to a new one in the same place. A removal
 * shifts the places, so beside one nothing counts as renamed.
 */
export function renamedSites(before, after) {
  const gone = difference(before, after);
  const added = difference(after, before);
  if (added.length < gone.length) return [];
  return gone
    .map((from) => [from, after[before.indexOf(from)]])
    .filter(([, to]) => added.includes(to));
}
