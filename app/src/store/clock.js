import clamp from 'lodash/clamp';

const NOTICEABLE_MS = 1000;

/** The server's time, as an offset from the device's clock. */
export function createClock(deviceNow, onMoved) {
  const clock = {
    offsetMs: 0,
    now: () => deviceNow() + clock.offsetMs,
    /** Sets the clock by the `now` in the answer that `ask` fetches. */
    async setBy(ask) {
      const sentAt = deviceNow();
      const answer = await ask();
      const serverNow = Date.parse(answer.now);
      // The server answered at some moment in between, which is long if the app slept.
      const bounds = [serverNow - deviceNow(), serverNow - sentAt];
      const before = clock.offsetMs;
      clock.offsetMs = clamp(before, ...bounds);
      if (Math.abs(clock.offsetMs - before) > NOTICEABLE_MS) onMoved();
      return answer;
    },
  };
  return clock;
}
