import fc from 'fast-check';

export type Random = {
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item | undefined;
};

export function createRandom(seed: number): Random {
  const samples = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 499 });
  let sampleIndex = 0;
  const nextInteger = (limit: number): number =>
    (samples[sampleIndex++ % samples.length] ?? 0) % limit;
  return {
    chance: probability => nextInteger(1_000) < probability * 1_000,
    pick: items => items[nextInteger(items.length)],
  };
}
