// The pain levels are product defaults, not clinical standards.
export const HIGH_PAIN = 7;
const PAIN_RISE = 2;

/** 'high', 'rise', or null when the scores raise no alert. */
export function painConcern({painBefore, painAfter}) {
  if (painAfter == null) return null;
  if (painAfter >= HIGH_PAIN) return 'high';
  const hasRisen = painBefore != null && painAfter - painBefore >= PAIN_RISE;
  return hasRisen ? 'rise' : null;
}

/** An exercise has no cap, so no run exceeds it. */
export const isOverCurrent = ({peakMa}, {maxMa}) =>
  maxMa != null && peakMa > maxMa;

/** How bad an alert is: the higher, the worse. */
export const readingOf = ({kind, peakMa, painAfter}) =>
  kind === 'over-current' ? peakMa : painAfter;

/** `{reading, acknowledgedAt, note}` for each reading that was acknowledged. */
export function acknowledgementsOf(alert) {
  const {acknowledgedAt, note, earlierAcknowledgements: earlier = []} = alert;
  const latest = {reading: readingOf(alert), acknowledgedAt, note};
  return acknowledgedAt ? [...earlier, latest] : earlier;
}

/** Over-current first, then the newest. */
export const byUrgency = (a, b) =>
  (b.kind === 'over-current') - (a.kind === 'over-current') ||
  b.raisedAt.localeCompare(a.raisedAt);

/** A red session. */
export const isFlagged = (session) =>
  session.overCurrent || painConcern(session) !== null;
