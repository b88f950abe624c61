// Time and chance come only from the messages, so that a replay of them does the same work.
const FRAME_MS = 16;
const RealDate = Date;
const timers = new Map();
let now = 0;
let lastId = 0;

export const realNow = RealDate.now;

export function setNow(time) {
  now = time;
}

function addTimer(task, wait, every) {
  timers.set(++lastId, {task, every, due: now + (Number(wait) || 0)});
  return lastId;
}

function soonest() {
  let first = null;
  timers.forEach((timer, id) => {
    if (!first || timer.due < first.due) first = {id, ...timer};
  });
  return first;
}

export const nextDue = () => soonest()?.due;

/** One at a time, so that promises settle in between. */
export function runDueTimer() {
  const timer = soonest();
  if (!timer || timer.due > now) return;
  if (timer.every) timers.get(timer.id).due = now + timer.every;
  else timers.delete(timer.id);
  timer.task();
}

function HeldDate(...parts) {
  return parts.length ? new RealDate(...parts) : new RealDate(now);
}

// React Native runs React's later work as tasks of its own, after the frame's.
const scheduler = {
  unstable_ImmediatePriority: 1,
  unstable_UserBlockingPriority: 2,
  unstable_NormalPriority: 3,
  unstable_LowPriority: 4,
  unstable_IdlePriority: 5,
  unstable_scheduleCallback(_priority, callback) {
    const task = {};
    const queue = (work) => {
      task.id = addTimer(() => {
        const rest = work(false);
        if (typeof rest === 'function' && !task.isCancelled) queue(rest);
      });
    };
    queue(callback);
    return task;
  },
  unstable_cancelCallback(task) {
    task.isCancelled = true;
    timers.delete(task.id);
  },
  unstable_getCurrentPriorityLevel: () => 3,
  unstable_shouldYield: () => false,
  unstable_requestPaint() {},
  unstable_now: () => now,
};

export function installTime(seed) {
  const clear = (id) => timers.delete(id);
  HeldDate.prototype = RealDate.prototype;
  Object.assign(HeldDate, {
    now: () => now,
    parse: RealDate.parse,
    UTC: RealDate.UTC,
  });
  Object.assign(globalThis, {
    Date: HeldDate,
    setTimeout: (task, wait, ...inputs) =>
      addTimer(() => task(...inputs), wait),
    setInterval: (task, wait) => addTimer(task, wait, wait || 1),
    requestAnimationFrame: (task) => addTimer(() => task(now), FRAME_MS),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
    nativePerformanceNow: () => now,
    nativeRuntimeScheduler: scheduler,
  });
  let state = (seed % 2147483646) + 1;
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
}
