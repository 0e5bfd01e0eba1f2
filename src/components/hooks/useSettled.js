import {useEffect, useState} from 'react';

const PAUSE_MS = 250;

/** `value` as it was at the last pause in typing, so that a search is not sent at every key. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
