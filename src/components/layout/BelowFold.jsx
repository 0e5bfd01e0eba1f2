import {useDeferredValue} from 'react';

/** The lower part of a long page, drawn after the top has been painted, or at once if `isWanted`. */
export function BelowFold({isWanted = false, children}) {
  return useDeferredValue(true, false) || isWanted ? children : null;
}
