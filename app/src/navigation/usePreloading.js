import {useEffect} from 'react';

const AFTER_START_MS = 500;
const BETWEEN_SCREENS_MS = 20;

/** The start loads one screen's code. The others follow one by one, so that no tap waits for its own. */
export default function usePreloading(screens) {
  useEffect(() => {
    let timer;
    function preload([screen, ...rest]) {
      if (!screen) return;
      screen.getComponent();
      timer = setTimeout(preload, BETWEEN_SCREENS_MS, rest);
    }
    timer = setTimeout(preload, AFTER_START_MS, screens);
    return () => clearTimeout(timer);
  }, [screens]);
}
