import pLimit from 'p-limit';

/** Gives `inTurn(task)`, which starts each task after the one before has ended. */
export const takingTurns = () => pLimit(1);

/** One run at a time. Callers share the next run that begins after their call. */
export function coalesced(task) {
  const inTurn = takingTurns();
  let next = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return task();
    }));
}

/** Gives `add(item)`. The items that are added in one go reach `task` as one list. */
export function gathered(task) {
  const items = [];
  let run = null;
  return (item) => {
    items.push(item);
    return (run ??= Promise.resolve().then(() => {
      run = null;
      return task(items.splice(0));
    }));
  };
}

/** Runs `task` once the next frame is on the screen. Returns a function that cancels it. */
export function afterPaint(task) {
  let timer;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(task);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** Doubling waits, with jitter so that phones do not all return together. */
export function retrying(task) {
  let failures = 0;
  let timer = null;
  return {
    later() {
      if (timer) return;
      const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
      timer = setTimeout(
        () => {
          timer = null;
          task();
        },
        wait * (0.5 + Math.random() / 2),
      );
    },
    reset() {
      clearTimeout(timer);
      timer = null;
      failures = 0;
    },
  };
}
