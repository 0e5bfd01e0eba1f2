import {useEffect, useState} from 'react';

const SHOWN_MS = 6000;

/** Gives `[hint, showHint]`. A hint makes way for the summary again by itself. */
export function useHint() {
  const [shown, setShown] = useState({});
  useEffect(() => {
    const timer = shown.hint && setTimeout(() => setShown({}), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return [shown.hint, hint => (hint || shown.hint) && setShown({hint})];
}
