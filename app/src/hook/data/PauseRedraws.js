import {useEffect, useState} from 'react';
import {Provider, useStore} from 'react-redux';
import {afterPaint} from '../../utils/scheduling';

/** The same store, whose listeners hear of changes only while it is not paused. */
function pausable(store) {
  const listeners = new Set();
  const tellAll = () => listeners.forEach((listener) => listener());
  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resume() {
      const stops = [afterPaint(tellAll), store.subscribe(tellAll)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** While `paused`, a change to the data redraws none of its children. They catch up a frame after they are shown again. */
export function PauseRedraws({paused, children}) {
  const store = useStore();
  const [own] = useState(() => pausable(store));
  useEffect(() => (paused ? undefined : own.resume()), [own, paused]);
  return <Provider store={own}>{children}</Provider>;
}
