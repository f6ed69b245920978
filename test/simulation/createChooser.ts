import { createRandom } from '@/test/utils/createRandom';

/** Random choices that `seed` determines. */
export function createChooser(seed) {
  const getRandom = createRandom(seed);

  function chooseInteger(min, max) {
    return min + Math.floor(getRandom() * (max - min + 1));
  }

  return {
    chooseInteger,
    chooseBoolean: (probability = 0.5) => getRandom() < probability,
    /** Returns undefined when `items` is empty. */
    chooseItem: (items) => items[chooseInteger(0, items.length - 1)],
    /** Returns 1 to `maxMs`, with each order of magnitude equally likely. */
    chooseDelayMs: (maxMs) => Math.round(maxMs ** getRandom()),
  };
}
