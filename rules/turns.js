/** Gives `inTurn(work)`, which starts `work` once all earlier work has settled. */
export function createTurns() {
  let last = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
