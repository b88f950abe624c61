export const RING_SECONDS = 45;
/** While media flows, each party says so this often. */
export const ALIVE_EVERY_SECONDS = 10;
/** A call is dropped once either party has been silent this long. */
export const SILENCE_SECONDS = 45;

export const END_REASONS = ['hung-up', 'declined', 'unanswered', 'dropped'];

const addSeconds = (instant, seconds) =>
  new Date(Date.parse(instant) + seconds * 1000).toISOString();

const lastHeardFromBoth = ({therapistHeardAt, patientHeardAt}) =>
  therapistHeardAt < patientHeardAt ? therapistHeardAt : patientHeardAt;

/** When a call ends by itself unless something more is heard. */
export const callDeadline = (call) =>
  call.answeredAt
    ? addSeconds(lastHeardFromBoth(call), SILENCE_SECONDS)
    : addSeconds(call.startedAt, RING_SECONDS);

/**
 * How a call ended and how long it lasted. Only time with media counts, so a
 * dropped call lasts until both parties were last heard, and none lasts longer
 * than the party who ended it says.
 */
export function callEnding(call, reason, now, atMost = Infinity) {
  if (!call.answeredAt) {
    const wasRefused = reason === 'declined' || reason === 'busy';
    return {outcome: wasRefused ? reason : 'unanswered', seconds: 0};
  }
  if (!call.connectedAt) return {outcome: 'failed', seconds: 0};

  const wasDropped = reason === 'dropped' || callDeadline(call) <= now;
  const end = wasDropped ? lastHeardFromBoth(call) : now;
  const elapsed = Date.parse(end) - Date.parse(call.connectedAt);
  return {
    outcome: wasDropped ? 'dropped' : 'completed',
    seconds: Math.max(0, Math.min(atMost, Math.round(elapsed / 1000))),
  };
}

/** Whether the person who was called never saw the call. */
export const wasMissed = (outcome) =>
  outcome === 'unanswered' || outcome === 'busy';
