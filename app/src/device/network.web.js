// Where a browser has navigator.connection, netinfo listens to that alone and can miss these events.
export function watchNetwork(listener) {
  const watching = new AbortController();
  const {signal} = watching;
  window.addEventListener('online', () => listener(true), {signal});
  window.addEventListener('offline', () => listener(false), {signal});
  return () => watching.abort();
}
