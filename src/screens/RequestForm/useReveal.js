import {useRef} from 'react';
import {useReducedMotion} from '../../components/hooks/useReducedMotion.js';

// A heading and two rows of chips.
const PEEK = 180;

/** `reveal(y)` scrolls just far enough to show the top of a part that has appeared. */
export function useReveal() {
  const scrollView = useRef(null);
  const view = useRef({top: 0, height: 0});
  const animated = !useReducedMotion();
  return {
    scrollProps: {
      ref: scrollView,
      scrollEventThrottle: 100,
      onLayout: event =>
        (view.current.height = event.nativeEvent.layout.height),
      onScroll: event => (view.current.top = event.nativeEvent.contentOffset.y),
    },
    reveal(partTop) {
      const y = partTop + PEEK - view.current.height;
      if (y > view.current.top) {
        scrollView.current.scrollTo({y, animated});
      }
    },
  };
}
