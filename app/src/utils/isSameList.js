/** Whether two lists hold the very same things. `shallowEqual` would make a text of each index. */
export const isSameList = (a, b) =>
  a === b ||
  (a.length === b.length && a.every((each, index) => each === b[index]));
