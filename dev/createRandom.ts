export type Random = {
  /** Returns a value from 0 up to but excluding 1. */
  getFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item;
};

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a repeatable Park-Miller generator from a positive integer `seed`. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(getFraction() * items.length)];
    if (item === undefined) throw new RangeError("items must not be empty");
    return item;
  }

  return { getFraction, pickItem };
}
