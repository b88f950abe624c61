import {useDeferredValue} from 'react';

/** Draws its children a moment after the rest, so that the tap that opened the screen is answered first. */
export default function BelowTheFold({children}) {
  return useDeferredValue(true, false) ? children : null;
}
