export const numbersBelow = length => Array.from({length}, (_, index) => index);

/** Does `work` on each item, `width` at a time, and gives the results in order. */
export async function inParallel(items, width, work) {
  const queue = items.entries();
  const results = [];
  await Promise.all(
    numbersBelow(width).map(async () => {
      for (const [index, item] of queue) {
        results[index] = await work(item);
      }
    }),
  );
  return results;
}
