import type { Application, Stage } from '@deskhand/core';
import { fontScales, spacing, typography } from '../../theme';

/** How cards are drawn: `narrow` in a wide window, where every lane shows at once. */
export type CardShape = { narrow: boolean; fontScale: number };

export const cardGap = spacing.sm;
export const cardPadding = 10;

export const avatarSize = ({ narrow }: CardShape): number => (narrow ? 28 : 40);

export const nameLines = ({ fontScale }: CardShape): number =>
  fontScale > fontScales.large ? 2 : 1;

/** A placed card's start date, or the reason given for any other move. */
export const outcomeOf = (card: Application, stage: Stage): string | null =>
  stage.kind === 'placed' ? card.startDate : card.reason;

/** Heights are worked out, not measured, so a lane of thousands can jump straight to any card. */
export function cardHeight(
  card: Application,
  stage: Stage,
  shape: CardShape,
): number {
  const scale = Math.min(shape.fontScale, fontScales.max);
  const metaLine = typography.meta.lineHeight * scale;
  const words =
    typography.strong.lineHeight * scale * nameLines(shape) + metaLine;
  const content = shape.narrow
    ? Math.max(avatarSize(shape), metaLine) +
      words +
      (outcomeOf(card, stage) ? metaLine + 2 * spacing.sm : 0)
    : Math.max(avatarSize(shape), words) + metaLine;
  return Math.ceil(content + spacing.sm + 2 * (cardPadding + 1));
}

export type PlaceOf = (index: number) => {
  index: number;
  offset: number;
  length: number;
};

/** Where each of a lane's cards lies, with the gap below it. */
export function placeCards(
  cards: Application[],
  stage: Stage,
  shape: CardShape,
): PlaceOf {
  let end = 0;
  const ends = cards.map(
    card => (end += cardHeight(card, stage, shape) + cardGap),
  );
  return index => {
    const offset = ends[index - 1] ?? 0;
    return { index, offset, length: (ends[index] ?? offset) - offset };
  };
}
