import {useSyncExternalStore} from 'react';

// Not in the store, which a covered screen does not hear.
const listeners = new Set();
let isInCall = false;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setInCall(value) {
  isInCall = value;
  listeners.forEach((listener) => listener());
}

/** True from the first ring to the end of a call. */
export const useIsInCall = () =>
  useSyncExternalStore(subscribe, () => isInCall);
