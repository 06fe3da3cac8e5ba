import { fullName, type Application, type Stage } from '@deskhand/core';
import { matchesTyped } from '../../components';
import { daysSince } from '../../format';
import type { Hue } from '../../theme';
import { stageHue } from '../../theme/stageHue';

export const sorts = ['latest', 'longest', 'name'] as const;

export type BoardFilter = {
  text: string;
  stale: boolean;
  noted: boolean;
  sort: (typeof sorts)[number];
};

export type LaneOfCards = {
  stage: Stage;
  hue: Hue;
  cards: Application[];
  /** Keys the lane, so that a new order starts from the top. */
  sort: BoardFilter['sort'];
  filtered: boolean;
};

export const noFilter: BoardFilter = {
  text: '',
  stale: false,
  noted: false,
  sort: 'latest',
};

const staleAfterDays = 7;

export const isStale = (daysInStage: number, stage: Stage): boolean =>
  !stage.isTerminal && daysInStage >= staleAfterDays;

const hidesCards = ({ text, stale, noted }: BoardFilter): boolean =>
  text.trim() !== '' || stale || noted;

type Comparator = (a: Application, b: Application) => number;

const compareStrings = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);

// Constructing a collator is slow on phones, and most boards are never sorted by name.
let collator: Intl.Collator | undefined;

function compareNames(a: Application, b: Application): number {
  collator ??= new Intl.Collator();
  return collator.compare(fullName(a.candidate), fullName(b.candidate));
}

const comparators: Record<BoardFilter['sort'], Comparator> = {
  latest: (a, b) => compareStrings(b.movedAt, a.movedAt),
  longest: (a, b) => compareStrings(a.movedAt, b.movedAt),
  name: compareNames,
};

function passes(
  { candidate, movedAt, reason }: Application,
  stage: Stage,
  { text, stale, noted }: BoardFilter,
): boolean {
  return (
    (!noted || candidate.noteCount > 0) &&
    (!stale || isStale(daysSince(movedAt), stage)) &&
    (!text ||
      matchesTyped(
        [fullName(candidate), candidate.title, candidate.location, reason].join(
          ' ',
        ),
        text,
      ))
  );
}

export function arrangeLanes(
  cards: Application[],
  stages: Stage[],
  filter: BoardFilter,
): LaneOfCards[] {
  return stages.map(stage => ({
    stage,
    hue: stageHue(stage, stages),
    sort: filter.sort,
    filtered: hidesCards(filter),
    cards: cards
      .filter(card => card.stageId === stage.id && passes(card, stage, filter))
      .sort(comparators[filter.sort]),
  }));
}

/** Where a candidate goes when all is well: the next stage that is not a way out. */
export function nextStage(from: Stage, stages: Stage[]): Stage | undefined {
  return from.isTerminal
    ? undefined
    : (stages.find(stage => stage.order > from.order && !stage.isTerminal) ??
        stages.find(({ kind }) => kind === 'placed'));
}
