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

// The weightiest first, each with the fact that says how bad it is.
const READINGS = {
  'over-current': 'peakMa',
  'off-plan-run': 'minutes',
  pain: 'painAfter',
};
const KINDS = Object.keys(READINGS);

/** How bad an alert is: the higher, the worse. */
export const readingOf = (alert) => alert[READINGS[alert.kind]];

/** Names what the therapist saw of an alert: its reading, after so many runs. */
export const versionOf = ({reading, occurrence = 1}) =>
  occurrence > 1 ? `${reading}-${occurrence}` : String(reading);

/** `{reading, occurrence, acknowledgedAt, note}` for each time that it was acknowledged. */
export function acknowledgementsOf(alert) {
  const {occurrence, acknowledgedAt, note} = alert;
  const earlier = alert.earlierAcknowledgements ?? [];
  const latest = {reading: readingOf(alert), occurrence, acknowledgedAt, note};
  return acknowledgedAt ? [...earlier, latest] : earlier;
}

/** By kind, then the newest. */
export const byUrgency = (a, b) =>
  KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
  b.raisedAt.localeCompare(a.raisedAt);

export const hasOffPlanRun = ({deviceRuns = []}) =>
  deviceRuns.some(({offPlan}) => offPlan);

/** A red session. */
export const isFlagged = (session) =>
  session.overCurrent ||
  hasOffPlanRun(session) ||
  painConcern(session) !== null;

/** Whether the device's last run ended early, whatever the patient ticked. */
export const wasStopped = ({deviceRuns}) => Boolean(deviceRuns.at(-1)?.aborted);

/** The pain-after score that raised an alert, where the patient has since changed it. */
export function correctedPain(session, alerts) {
  const alert = alerts.find(({kind}) => kind === 'pain');
  return alert && alert.painAfter !== session.painAfter
    ? alert.painAfter
    : null;
}
