// Beyond this many, sorting afresh is as quick as placing each.
const FEW = 50;

function placeOf(item, sorted, compare) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sorted[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Gives `sort(items)` for a list of which little changes between calls: only the items
 * that the last call lacked are compared. `compare` must find no two of them equal.
 */
export function resorting(compare) {
  let known = new Set();
  let sorted = [];
  return (items) => {
    const added = items.filter((item) => !known.has(item));
    known = new Set(items);
    if (added.length > FEW) return (sorted = [...items].sort(compare));
    sorted = sorted.filter((item) => known.has(item));
    for (const item of added) {
      sorted.splice(placeOf(item, sorted, compare), 0, item);
    }
    return sorted;
  };
}
