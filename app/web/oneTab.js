// Each tab would keep its own copy of the outbox, and write over the other's. So one runs at a time.
const NAME = 'remote-rehab';
// After a reload, the page before may still be letting go.
const LETTING_GO_MS = 1000;
// A tab that the browser has frozen never answers.
const HANDING_OVER_MS = 5000;

const tabs = new BroadcastChannel(NAME);

/**
 * Resolves to whether this tab may run. When another tab asks, `stop()` is awaited first.
 * It is also called if the other did not wait.
 */
export const claimTab = (stop) =>
  new Promise((tell) => {
    let isOurs = false;
    const signal = AbortSignal.timeout(LETTING_GO_MS);
    navigator.locks
      .request(NAME, {signal}, async () => {
        isOurs = true;
        tell(true);
        await new Promise((resolve) => (tabs.onmessage = resolve));
        await stop();
      })
      .catch(() => (isOurs ? stop() : tell(false)));
  });

/** Loads the page again afterwards, since the other tab may have run a newer version. */
export async function takeOverTab() {
  tabs.postMessage('stop');
  const signal = AbortSignal.timeout(HANDING_OVER_MS);
  await navigator.locks
    .request(NAME, {signal}, () => {})
    .catch(() => navigator.locks.request(NAME, {steal: true}, () => {}));
  window.location.reload();
}
