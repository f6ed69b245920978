const MODULUS = 2_147_483_647;

export const MAX_RANDOM_SEED = MODULUS - 1;

/** Returns a Park-Miller generator of numbers in (0, 1). `seed` is 1 to `MAX_RANDOM_SEED`. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
