import {createContext, useContext, useEffect, useRef, useState} from 'react';
import {sizes} from '../../assets/styles';
import {afterPaint} from '../../utils/scheduling';

// An error stands under its field, whose label should show too.
const HEADROOM = 3 * sizes.row;

const ShownErrors = createContext(null);
const scrollers = new Set();

const topWithin = (page, view) =>
  new Promise((resolve) =>
    view.measureLayout(
      page,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );

/** Scrolls to the highest field error, once the errors are drawn. */
export const revealErrors = () =>
  afterPaint(() => scrollers.forEach((reveal) => reveal()));

/** The ref for an error's view, by which its scroll view finds it. */
export function useErrorRef(isShown) {
  const views = useContext(ShownErrors);
  const ref = useRef(null);
  useEffect(() => {
    if (!isShown || !views) return undefined;
    const view = ref.current;
    views.add(view);
    return () => views.delete(view);
  }, [views, isShown]);
  return ref;
}

/** Surrounds the content of the scroll view that `scrollRef` holds. */
export default function ErrorScroll({scrollRef, children}) {
  const [views] = useState(() => new Set());
  useEffect(() => {
    async function reveal() {
      const page = views.size && scrollRef.current?.getInnerViewRef();
      if (!page) return;
      const tops = await Promise.all(
        [...views].map((view) => topWithin(page, view)),
      );
      const y = Math.max(0, Math.min(...tops) - HEADROOM);
      if (Number.isFinite(y)) scrollRef.current?.scrollTo({y});
    }
    scrollers.add(reveal);
    return () => scrollers.delete(reveal);
  }, [views, scrollRef]);
  return <ShownErrors.Provider value={views}>{children}</ShownErrors.Provider>;
}
