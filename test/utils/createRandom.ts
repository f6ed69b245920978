const MODULUS = 2_147_483_647;

export const MAX_RANDOM_SEED = MODULUS - 1;

/** The Park-Miller generator. A `seed` from 1 always gives the same numbers in (0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
