import {setTimeout as sleep} from 'node:timers/promises';

/** Resolves with the first truthy result of `check`. */
export async function until(check, patienceMs = 30_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`It never came true: ${check}`);
    await sleep(20);
  }
}
