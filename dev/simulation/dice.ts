import fc from 'fast-check';

export type Dice = {
  chance(share: number): boolean;
  pick<Item>(items: readonly Item[]): Item | undefined;
};

export function createDice(seed: number): Dice {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 499 });
  let rolled = 0;
  const below = (limit: number): number =>
    (rolls[rolled++ % rolls.length] ?? 0) % limit;
  return {
    chance: share => below(1_000) < share * 1_000,
    pick: items => items[below(items.length)],
  };
}
