/** A value for `useSyncExternalStore`, whose changes redraw only those that read it. */
export default function sharedValue(first) {
  const listeners = new Set();
  let value = first;
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
