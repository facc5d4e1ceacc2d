export interface SeededRandom {
  /** Returns an integer from `minimum` through `maximum`. */
  drawInteger(minimum: number, maximum: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
  drawBoolean(probability: number): boolean;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator, for sample data that is the same on every run. `seed` is positive. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;
  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    drawInteger: (minimum, maximum) =>
      minimum + Math.floor(drawFraction() * (maximum - minimum + 1)),
    drawItem: (items) => items[Math.floor(drawFraction() * items.length)],
    drawBoolean: (probability) => drawFraction() < probability,
  };
}
