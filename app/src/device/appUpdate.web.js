// The service worker serves one whole version. A newer one waits until a page that is starting, or
// the user, asks for it, so no running page meets another version's files.
const reaches = (worker, states) =>
  new Promise((resolve) => {
    const check = () => states.includes(worker.state) && resolve();
    worker.addEventListener('statechange', check);
    check();
  });

// Some private windows have no service workers.
const registration = async () => navigator.serviceWorker?.getRegistration();

/** Makes a version that has been downloaded the one that is served. Says whether there was one. */
export async function takeWaitingVersion() {
  const waiting = (await registration())?.waiting;
  if (!waiting) return false;
  waiting.postMessage({type: 'SKIP_WAITING'});
  await reaches(waiting, ['activated', 'redundant']);
  return true;
}

/** Stores the app's files, and looks for newer ones. Offline this fails, and the next start tries again. */
export const keepForOffline = () =>
  navigator.serviceWorker?.register('/sw.js').catch(() => {});

/** Downloads the server's version and starts it. */
export async function updateApp() {
  const current = await registration();
  await current?.update().catch(() => {});
  if (current?.installing) {
    await reaches(current.installing, ['installed', 'activated', 'redundant']);
  }
  await takeWaitingVersion();
  window.location.reload();
}
