import {startTransition, useEffect, useState} from 'react';
import {afterPaint} from '../utils/scheduling';

/**
 * How many of `total` rows to draw, where they cannot be a List: the `first` with the tap,
 * and `step` more after each frame, so that the next tap never waits for all of them.
 */
export default function useDrawnCount(total, first, step = 8) {
  const orAll = (count) => (count >= total ? Infinity : count);
  const [count, setCount] = useState(orAll(first));
  const next = orAll(count + step);
  useEffect(() => {
    if (count === Infinity) return undefined;
    return afterPaint(() => startTransition(() => setCount(next)));
  }, [count, next]);
  return count;
}
