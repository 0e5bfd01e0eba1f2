import {useEffect, useRef} from 'react';

/** Gives a scroll view's ref. A new status is told at the top, so it scrolls there. */
export function useScrollToNews(status) {
  const scrollView = useRef(null);
  const told = useRef(status);
  useEffect(() => {
    if (told.current !== status) {
      told.current = status;
      scrollView.current?.scrollTo({y: 0, animated: false});
    }
  }, [status]);
  return scrollView;
}
