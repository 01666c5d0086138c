import { createHash } from 'node:crypto';

export interface Random {
  /** An integer from `min` to `max`, both included. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

/**
 * Returns a source of independent streams. Value `count` of a stream is a hash of
 * `(seed, runIndex, site, count)`, so a draw at one site never changes the values at another.
 */
export function createRandomStreams(seed: number, runIndex: number): (site: string) => Random {
  const countBySite = new Map<string, number>();

  return (site) => {
    function drawFraction(): number {
      const count = countBySite.get(site) ?? 0;
      countBySite.set(site, count + 1);
      const hash = createHash('sha256').update([seed, runIndex, site, count].join('/')).digest();
      return hash.readUInt32BE() / 2 ** 32;
    }
    const drawInteger = (min: number, max: number) =>
      min + Math.floor(drawFraction() * (max - min + 1));

    return {
      drawInteger,
      drawBoolean: (probability) => drawFraction() < probability,
      drawItem(items) {
        const item = items[drawInteger(0, items.length - 1)];
        if (item === undefined) throw new RangeError('items must not be empty');
        return item;
      },
    };
  };
}
