import {useLayoutEffect, useSyncExternalStore} from 'react';
import sharedValue from './sharedValue';
import TapShield from './TapShield';

const changes = sharedValue(0);
const noteChange = () => changes.set(changes.get() + 1);

/** For a dialog or sheet: a tap meant for it must not reach what replaces it, nor the other way round. */
export function useShieldAroundLayer() {
  useLayoutEffect(() => {
    noteChange();
    return noteChange;
  }, []);
}

/** Goes last in each window: the app's own, and a dialog's. */
export function LayerShield() {
  const count = useSyncExternalStore(changes.subscribe, changes.get);
  return count > 0 && <TapShield key={count} />;
}
