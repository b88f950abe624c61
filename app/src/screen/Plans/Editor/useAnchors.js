import {useMemo, useRef} from 'react';
import {space} from '../../../assets/styles';

const topWithin = (page, view) =>
  new Promise((resolve) =>
    view.measureLayout(
      page,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );

/** Lets the editor scroll to any part by name, also one that takes no focus. */
export default function useAnchors() {
  const scrollRef = useRef(null);
  const pageRef = useRef(null);
  return useMemo(() => {
    const views = new Map();
    return {
      scrollRef,
      pageRef,
      anchor: (name) => (view) => {
        views.set(name, view);
        return () => views.delete(name);
      },
      /** Shows the highest of the named parts, once they have been laid out. */
      reveal: (names, headroom = space.lg) =>
        requestAnimationFrame(async () => {
          const tops = await Promise.all(
            names
              .filter((name) => views.has(name))
              .map((name) => topWithin(pageRef.current, views.get(name))),
          );
          const y = Math.max(0, Math.min(...tops) - headroom);
          if (Number.isFinite(y)) scrollRef.current?.scrollTo({y});
        }),
    };
  }, []);
}
