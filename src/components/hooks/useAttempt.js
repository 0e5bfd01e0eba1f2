import {useState} from 'react';

/** Runs an action that may be refused, and keeps what a button and a notice show. */
export function useAttempt(action) {
  const [state, setState] = useState({pending: false, problem: null});
  async function attempt(...args) {
    setState({pending: true, problem: null});
    try {
      await action(...args);
      setState({pending: false, problem: null});
    } catch (problem) {
      setState({pending: false, problem});
    }
  }
  return {...state, attempt};
}
