import type { Condition } from '@deskhand/core';
import type { AgencyDb } from '../agencyDb';
import { listLatestOf } from './latest';
import { countMatches, listMatches, type Scope } from './matches';
import { includes, type Offsets } from './offsets';
import { MATCH_EVERYTHING, toPattern } from './pattern';

/** `alternatives` are ordered best first. The first that matches earns its `share` of the points. */
export type Requirement = {
  label: string;
  /** Relative weight within the criterion. Defaults to 1. */
  weight?: number;
  alternatives: { condition: Condition; share: number }[];
};

/** `points` are divided among `requirements` in proportion to weight and rarity. */
export type Criterion = {
  name: string;
  points: number;
  /** Affects the ranking, but does not count towards `pointsToQualify`. */
  isBonus?: boolean;
  requirements: Requirement[];
};

export type ScoringOptions = {
  criteria: Criterion[];
  pointsToQualify: number;
  limit: number;
};
export type MetRequirement = {
  criterion: string;
  label: string;
  share: number;
};
export type ScoredCandidate = { id: string; met: MetRequirement[] };

type AlternativeMatches = { share: number; offsets: Offsets };
type ResolvedRequirement = {
  criterion: Criterion;
  label: string;
  points: number;
  alternatives: AlternativeMatches[];
};

const candidates: Scope = { type: 'candidate' };

/** Ranges from 1 (all candidates match, or none) to 2 (exactly one matches). */
function calculateRarity(
  alternatives: AlternativeMatches[],
  population: number,
): number {
  const matchCount = Math.max(
    ...alternatives.map(alternative => alternative.offsets.length),
  );
  return matchCount ? 2 - Math.log(matchCount) / Math.log(population + 1) : 1;
}

async function resolveRequirements(
  db: AgencyDb,
  criterion: Criterion,
  population: number,
): Promise<ResolvedRequirement[]> {
  const resolved: ResolvedRequirement[] = [];
  for (const requirement of criterion.requirements) {
    const alternatives: AlternativeMatches[] = [];
    for (const { condition, share } of requirement.alternatives) {
      const pattern = toPattern(condition, {});
      alternatives.push({
        share,
        offsets: pattern ? await listMatches(db, pattern, candidates) : [],
      });
    }
    resolved.push({
      criterion,
      label: requirement.label,
      points:
        (requirement.weight ?? 1) * calculateRarity(alternatives, population),
      alternatives,
    });
  }
  const scale =
    criterion.points / resolved.reduce((sum, { points }) => sum + points, 0);
  return resolved.map(requirement => ({
    ...requirement,
    points: requirement.points * scale,
  }));
}

/** Returns each candidate's score, indexed by offset. */
function sumScores(requirements: ResolvedRequirement[]): Float64Array {
  const lastOffsets = requirements.flatMap(({ alternatives }) =>
    alternatives.map(alternative => alternative.offsets.at(-1) ?? 0),
  );
  const scores = new Float64Array(Math.max(0, ...lastOffsets) + 1);
  for (const { points, alternatives } of requirements) {
    const counted = new Uint8Array(scores.length);
    for (const { share, offsets } of alternatives) {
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

function listMetRequirements(
  requirements: ResolvedRequirement[],
  offset: number,
): MetRequirement[] {
  return requirements.flatMap(({ criterion, label, alternatives }) => {
    const alternative = alternatives.find(({ offsets }) =>
      includes(offsets, offset),
    );
    return alternative
      ? { criterion: criterion.name, label, share: alternative.share }
      : [];
  });
}

/** The candidates with the most points, then the latest activity. Only the index is read, so all are scored. */
export async function scoreCandidates(
  db: AgencyDb,
  { criteria, pointsToQualify, limit }: ScoringOptions,
): Promise<ScoredCandidate[]> {
  const population = await countMatches(db, MATCH_EVERYTHING, candidates);
  const requirements: ResolvedRequirement[] = [];
  for (const criterion of criteria) {
    requirements.push(
      ...(await resolveRequirements(db, criterion, population)),
    );
  }
  const qualified: Offsets = [];
  sumScores(
    requirements.filter(requirement => !requirement.criterion.isBonus),
  ).forEach(
    (points, offset) => points >= pointsToQualify && qualified.push(offset),
  );
  const scores = sumScores(requirements);
  const getScore = (offset: number): number => scores[offset] ?? 0;

  const lastScore =
    new Float64Array(qualified.map(getScore)).sort().at(-limit) ?? 0;
  const ahead = await listLatestOf(
    db,
    qualified.filter(offset => getScore(offset) > lastScore),
    { limit },
  );
  const tied = await listLatestOf(
    db,
    qualified.filter(offset => getScore(offset) === lastScore),
    { limit: limit - ahead.length },
  );
  return [...ahead, ...tied]
    .sort((a, b) => getScore(b.offset) - getScore(a.offset))
    .map(({ id, offset }) => ({
      id,
      met: listMetRequirements(requirements, offset),
    }));
}
