// The way from any screen to the one CallAgent, which outlives them all.
const listeners = new Set();

export const requestCall = (patientId, consultation) =>
  listeners.forEach((listener) => listener(patientId, consultation));

export function onCallRequest(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
