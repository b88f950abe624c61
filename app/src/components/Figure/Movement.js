import {useEffect, useState} from 'react';
import Drawing from './Drawing';

const CYCLE_MS = 3000;
const CYCLES = 3;

/** Goes from the first pose to the second and back a few times, then calls `onEnd`. */
export default function Movement({drawingAt, onEnd}) {
  const [share, setShare] = useState(0);
  useEffect(() => {
    let start;
    let frame = requestAnimationFrame(function advance(now) {
      start ??= now;
      const cycles = (now - start) / CYCLE_MS;
      if (cycles >= CYCLES) return onEnd();
      setShare((1 - Math.cos(cycles * 2 * Math.PI)) / 2);
      frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [onEnd]);
  return <Drawing drawing={drawingAt(share)} />;
}
