import {useCallback, useLayoutEffect, useRef} from 'react';

/** A function that never changes and always calls the newest `callback`. */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...inputs) => latest.current(...inputs), []);
}
