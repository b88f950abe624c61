import {useMemo, useRef} from 'react';
import {space} from '../../../assets/styles';

/** `reveal(id)` scrolls to an item that is added or opened, once its view (with `anchor(id, ref)` as props) is laid out. */
export default function useAnchors() {
  const scrollRef = useRef(null);
  const pageRef = useRef(null);
  return useMemo(() => {
    let wanted = null;
    const scrollTo = (_left, top) =>
      scrollRef.current?.scrollTo({y: Math.max(0, top - space.lg)});
    return {
      scrollRef,
      pageRef,
      reveal(id) {
        wanted = id;
      },
      anchor: (id, viewRef) => ({
        ref: viewRef,
        collapsable: false,
        onLayout() {
          if (id !== wanted) return;
          wanted = null;
          viewRef.current?.measureLayout(pageRef.current, scrollTo);
        },
      }),
    };
  }, []);
}
