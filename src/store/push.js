import {createAction} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

export const pushWanted = createAction('push/wanted');

/** Gives a function that asks for permission to notify. Call it when the reason is plain. */
export function useAskForPush() {
  const dispatch = useDispatch();
  return useCallback(() => {
    dispatch(pushWanted());
  }, [dispatch]);
}
