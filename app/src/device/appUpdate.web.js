// web/sw.js stores each version of the app, and a page starts from the newest.
// Some private windows have no service workers, and start from the server.

/** Stores the app's files, and looks for newer ones. Offline this fails, and the next start tries again. */
export const keepForOffline = () =>
  navigator.serviceWorker?.register('/sw.js').catch(() => {});

let closeApp;

/** `close()` is awaited before an update starts, so that it can write everything down. */
export function beforeUpdate(close) {
  closeApp = close;
}

const whenInstalled = (worker) =>
  new Promise((resolve, reject) => {
    worker.addEventListener('statechange', () =>
      worker.state === 'redundant'
        ? reject(new Error('The new version was not stored.'))
        : resolve(),
    );
  });

/** Downloads the server's version and starts it. It rejects if the download fails. */
export async function updateApp() {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  if (registration?.installing) await whenInstalled(registration.installing);
  await closeApp();
  window.location.reload();
}
