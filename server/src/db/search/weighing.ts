import type { Condition } from '@deskhand/core';
import type { AgencyDb } from '../agencyDb';
import { listLatestOf } from './latest';
import { countMatches, listMatches, type Scope } from './matches';
import { includes, type Offsets } from './offsets';
import { MATCH_EVERYTHING, toPattern } from './pattern';

/** One thing to look for, and the ways to have it, best first. Each earns a share of its worth. */
export type Wish = {
  label: string;
  /** How many ordinary wishes it is worth. */
  weight?: number;
  ways: { condition: Condition; share: number }[];
};

/** Wishes that divide some points between them, the rarer ones taking more. */
export type Criterion = {
  name: string;
  points: number;
  /** Orders those who qualify, but helps nobody to. */
  isBonus?: boolean;
  wishes: Wish[];
};

export type Weighing = {
  criteria: Criterion[];
  pointsToQualify: number;
  limit: number;
};
export type MetWish = { criterion: string; label: string; share: number };
export type Weighed = { id: string; met: MetWish[] };

type Holders = { share: number; offsets: Offsets };
type FoundWish = {
  criterion: Criterion;
  label: string;
  points: number;
  ways: Holders[];
};

const candidates: Scope = { type: 'candidate' };

/** From 1 for what everybody has (or nobody) to 2 for what one person has. */
function rarity(ways: Holders[], population: number): number {
  const holderCount = Math.max(...ways.map(way => way.offsets.length));
  return holderCount ? 2 - Math.log(holderCount) / Math.log(population + 1) : 1;
}

async function findWishes(
  db: AgencyDb,
  criterion: Criterion,
  population: number,
): Promise<FoundWish[]> {
  const found: FoundWish[] = [];
  for (const wish of criterion.wishes) {
    const ways: Holders[] = [];
    for (const { condition, share } of wish.ways) {
      const pattern = toPattern(condition, {});
      ways.push({
        share,
        offsets: pattern ? await listMatches(db, pattern, candidates) : [],
      });
    }
    found.push({
      criterion,
      label: wish.label,
      points: (wish.weight ?? 1) * rarity(ways, population),
      ways,
    });
  }
  const scale =
    criterion.points / found.reduce((sum, { points }) => sum + points, 0);
  return found.map(wish => ({ ...wish, points: wish.points * scale }));
}

/** Everybody's points, by offset. */
function addUp(wishes: FoundWish[]): Float64Array {
  const lastOffsets = wishes.flatMap(({ ways }) =>
    ways.map(way => way.offsets.at(-1) ?? 0),
  );
  const scores = new Float64Array(Math.max(0, ...lastOffsets) + 1);
  for (const { points, ways } of wishes) {
    const counted = new Uint8Array(scores.length);
    for (const { share, offsets } of ways) {
      for (const offset of offsets) {
        if (!counted[offset]) {
          counted[offset] = 1;
          scores[offset] = (scores[offset] ?? 0) + points * share;
        }
      }
    }
  }
  return scores;
}

function listMet(wishes: FoundWish[], offset: number): MetWish[] {
  return wishes.flatMap(({ criterion, label, ways }) => {
    const way = ways.find(({ offsets }) => includes(offsets, offset));
    return way ? { criterion: criterion.name, label, share: way.share } : [];
  });
}

/** The candidates with the most points, then the latest activity. Only the index is read, so all are weighed. */
export async function weighCandidates(
  db: AgencyDb,
  { criteria, pointsToQualify, limit }: Weighing,
): Promise<Weighed[]> {
  const population = await countMatches(db, MATCH_EVERYTHING, candidates);
  const wishes: FoundWish[] = [];
  for (const criterion of criteria) {
    wishes.push(...(await findWishes(db, criterion, population)));
  }
  const qualified: Offsets = [];
  addUp(wishes.filter(wish => !wish.criterion.isBonus)).forEach(
    (points, offset) => points >= pointsToQualify && qualified.push(offset),
  );
  const scores = addUp(wishes);
  const scoreOf = (offset: number): number => scores[offset] ?? 0;

  const lastScore =
    new Float64Array(qualified.map(scoreOf)).sort().at(-limit) ?? 0;
  const ahead = await listLatestOf(
    db,
    qualified.filter(offset => scoreOf(offset) > lastScore),
    { limit },
  );
  const tied = await listLatestOf(
    db,
    qualified.filter(offset => scoreOf(offset) === lastScore),
    { limit: limit - ahead.length },
  );
  return [...ahead, ...tied]
    .sort((a, b) => scoreOf(b.offset) - scoreOf(a.offset))
    .map(({ id, offset }) => ({ id, met: listMet(wishes, offset) }));
}
