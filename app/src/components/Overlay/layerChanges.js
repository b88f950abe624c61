import {useLayoutEffect, useSyncExternalStore} from 'react';
import TapShield from './TapShield';

const listeners = new Set();
let changes = 0;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function noteChange() {
  changes += 1;
  listeners.forEach((listener) => listener());
}

/** For a dialog or sheet: a tap meant for it must not reach what replaces it, nor the other way round. */
export function useShieldAroundLayer() {
  useLayoutEffect(() => {
    noteChange();
    return noteChange;
  }, []);
}

/** Goes last in each window: the app's own, and a dialog's. */
export function LayerShield() {
  const count = useSyncExternalStore(subscribe, () => changes);
  return count > 0 && <TapShield key={count} />;
}
