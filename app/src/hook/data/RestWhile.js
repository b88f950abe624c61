import {useEffect, useState} from 'react';
import {Provider, useStore} from 'react-redux';

/** The same store, whose listeners hear of changes only while it is awake. */
function restable(store) {
  const listeners = new Set();
  const tellAll = () => listeners.forEach((listener) => listener());
  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    wake() {
      tellAll();
      return store.subscribe(tellAll);
    },
  };
}

/** While `resting`, a change to the data redraws none of its children. They catch up afterwards. */
export function RestWhile({resting, children}) {
  const store = useStore();
  const [own] = useState(() => restable(store));
  useEffect(() => (resting ? undefined : own.wake()), [own, resting]);
  return <Provider store={own}>{children}</Provider>;
}
