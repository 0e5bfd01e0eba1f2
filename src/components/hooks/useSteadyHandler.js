import {useCallback, useLayoutEffect, useRef} from 'react';

/** One lasting function that calls the latest `handler`, so that a memo holds. */
export function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...input) => latest.current(...input), []);
}
