/** The server's one source of time. Only the stand-in ever holds it. */
export function createClock(heldAt = null) {
  return {
    now: () => heldAt ?? new Date().toISOString(),
    hold(instant) {
      heldAt = instant;
    },
  };
}
