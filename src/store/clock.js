import {createSlice} from '@reduxjs/toolkit';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

// Smaller differences are the network's delay, not a wrong clock.
const DRIFT_TOLERANCE_MS = 5000;
const TICK_MS = 20_000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {offset: 0},
  reducers: {
    clockMeasured(state, {payload: offset}) {
      if (Math.abs(offset - state.offset) > DRIFT_TOLERANCE_MS) {
        state.offset = offset;
      }
    },
  },
});

export const {clockMeasured} = clockSlice.actions;

export const selectClockOffset = state => state.clock.offset;

/** The server's time in epoch milliseconds, renewed a few times a minute. */
export function useServerNow() {
  const offset = useSelector(selectClockOffset);
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return phoneNow + offset;
}
