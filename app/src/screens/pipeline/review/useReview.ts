import type { Application, Stage } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useFillPrompt } from '../useFillPrompt';
import { useMoves, type MadeMove } from '../useMoves';

/** Without a stage, the card was skipped. */
export type Decision = {
  card: Application;
  stage?: Stage;
  made?: Promise<MadeMove | undefined>;
};

export type Review = {
  /** The cards still to decide on, the one on show first. */
  waiting: Application[];
  decisions: Decision[];
  /** Skipped cards that are still in the lane. */
  skippedCount: number;
  moveTo(stage: Stage, reason?: string): void;
  skip(): void;
  stepBack(): void;
  revisitSkipped(): void;
  fillPrompt: ReactElement;
};

/** Goes through a lane one card at a time. Newcomers join the end, so the card being read never changes. */
export function useReview(lane: Application[]): Review {
  const { move, undo } = useMoves();
  const [order, setOrder] = useState<ReadonlySet<string>>(new Set());
  const [decisions, setDecisions] = useState<Decision[]>([]);
  const decide = (decision: Decision): void =>
    setDecisions(earlier => [...earlier, decision]);

  const inLane = new Map(lane.map(card => [card.id, card]));
  if (lane.some(({ id }) => !order.has(id))) {
    setOrder(new Set([...order, ...inLane.keys()]));
  }
  // A moved card has left the lane; one whose move is refused comes back to be decided again.
  const skippedIds = new Set(
    decisions.filter(({ stage }) => !stage).map(({ card }) => card.id),
  );
  const waiting = [...order].flatMap(id =>
    skippedIds.has(id) ? [] : (inLane.get(id) ?? []),
  );
  const [current] = waiting;

  const { requestMove, prompt } = useFillPrompt((cards, stage, options) =>
    cards.forEach(card =>
      decide({ card, stage, made: move([card], stage, options) }),
    ),
  );

  return {
    waiting,
    decisions,
    skippedCount: lane.length - waiting.length,
    moveTo: (stage, reason) => current && requestMove([current], stage, reason),
    skip: () => current && decide({ card: current }),
    async stepBack() {
      setDecisions(decisions.slice(0, -1));
      const made = await decisions.at(-1)?.made;
      if (made) {
        await undo(made);
      }
    },
    revisitSkipped: () => setDecisions(decisions.filter(({ stage }) => stage)),
    fillPrompt: prompt,
  };
}
