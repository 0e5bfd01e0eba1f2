import {nanoid} from '@reduxjs/toolkit';
import {useRef} from 'react';

/**
 * Wraps a booking mutation's trigger. Tries share a `retryKey` until the server
 * has settled one, so a write whose reply was lost is never made twice.
 */
export function useRetrySafe(trigger) {
  const retryKey = useRef(null);
  return async input => {
    retryKey.current ??= nanoid();
    const {data, error} = await trigger({...input, retryKey: retryKey.current});
    if (!error || error.status === 409) {
      retryKey.current = null;
    }
    if (error) {
      throw error;
    }
    return data;
  };
}
