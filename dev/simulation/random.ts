import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = mersenne(seed);

  /** Returns an integer from `min` to `max`, both included. */
  function drawInteger(min: number, max: number): number {
    return uniformInt(generator, min, max);
  }

  return {
    drawInteger,
    drawBoolean: (percentTrue: number) => drawInteger(1, 100) <= percentTrue,
    drawItem: <T>(items: readonly T[]): T | undefined =>
      items.length === 0 ? undefined : items[drawInteger(0, items.length - 1)],
    drawWeighted<Key extends string>(weights: Record<Key, number>): Key {
      const entries = Object.entries(weights) as [Key, number][];
      const keys = entries.flatMap(([key, weight]) => Array<Key>(weight).fill(key));
      return keys[drawInteger(0, keys.length - 1)] as Key;
    },
  };
}
