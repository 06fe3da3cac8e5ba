import type { Line, Link, ResumeDocument } from '../document';
import { withCells } from '../layout/buildLine';
import { limits } from '../limits';
import { findBodySize } from './documentStyle';
import { findOthersPieces } from './otherPeople';
import { splitIntoPieces, type Piece } from './pieces';
import { assignSections, type SectionLine } from './sections';

/** A document, prepared for the search for fields. */
export type Outline = {
  lines: SectionLine[];
  /** The pieces of each line. */
  pieces: Piece[][];
  /** Every piece but those about referees, relatives and agencies. */
  ownPieces: Piece[];
  links: Link[];
  bodySize: number;
};

function shorten(line: Line): Line {
  if (line.text.length <= limits.lineLength) {
    return line;
  }
  const texts = line.text.slice(0, limits.lineLength).split('\t');
  return withCells(
    line,
    line.cells
      .slice(0, texts.length)
      .map((cell, index) => ({ ...cell, text: texts[index] ?? '' })),
  );
}

export function outlineOf({
  lines: plainLines,
  links,
}: ResumeDocument): Outline {
  const lines = assignSections(plainLines.slice(0, limits.lines).map(shorten));
  const pieces = splitIntoPieces(lines);
  const others = findOthersPieces(lines, pieces);
  const ownPieces = pieces.flat().filter(piece => !others.has(piece));
  return { lines, pieces, ownPieces, links, bodySize: findBodySize(lines) };
}

/** Whether the line stands where people put their own details. */
export function isContactLine({ section, flow, page }: SectionLine): boolean {
  return (
    section === 'contact' ||
    (section === 'top' && (page === 1 || flow !== 'sidebar'))
  );
}
