/** Runs `work` at intervals, never twice at once. Gives the function that stops it. */
export function repeat(work, everyMs) {
  let round;
  const timer = setInterval(() => {
    round ??= work().finally(() => (round = null));
  }, everyMs);
  return async () => {
    clearInterval(timer);
    await round;
  };
}
