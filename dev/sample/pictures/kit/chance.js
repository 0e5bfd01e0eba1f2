// Seeded, so that a scene comes out the same each time.
const MODULUS = 2_147_483_647;
let state;

export const reseed = () => (state = 20_270_108);

export function between(low, high) {
  state = (state * 48_271) % MODULUS;
  return low + (state / MODULUS) * (high - low);
}

export const spread = reach => between(-reach, reach);

export const oneOf = choices => choices[Math.floor(between(0, choices.length))];

/** Calls `make(index, progress)`, with progress running from 0 to 1. */
export const times = (count, make) =>
  Array.from({length: count}, (_, index) =>
    make(index, index / (count - 1 || 1)),
  );
