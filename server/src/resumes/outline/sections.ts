import type { Line } from '../document';
import { withCells } from '../layout/buildLine';
import { startsLowerCase, trimSeparators } from '../text';
import {
  mainKinds,
  readHeading,
  readLookalike,
  type Heading,
  type SectionKind,
} from './headingLines';
import {
  findHouseStyle,
  looksLikeHeading,
  prominence,
  type HouseStyle,
} from './houseStyle';

export type SectionLine = Line & { section: SectionKind; isHeading: boolean };

const kindsWithCaptions: SectionKind[] = ['experience', 'skills', 'projects'];

/** "Achievements" within a job, or "Languages:" among skills, is a caption and ends nothing. */
function opensSection(
  { cell, kind, rest, line }: Heading,
  open: Heading | undefined,
  style: HouseStyle,
): boolean {
  const isPlain = prominence(cell) < style.bodySize + 0.5;
  const isInStyle = looksLikeHeading(cell, style);
  if (
    line.bullet &&
    (isPlain || (open && !open.line.bullet && cell.size < style.bodySize + 1))
  ) {
    return false;
  }
  if (rest.length > 0) {
    const isInMargin = trimSeparators(line.cells[0]?.text ?? '') === cell.text;
    return (
      isInStyle &&
      (mainKinds.includes(kind) ||
        (open
          ? open.rest.length > 0 ||
            cell.size > style.bodySize + 0.4 ||
            (isInMargin && !isPlain && open.kind !== 'skills')
          : kind !== 'languages' && !isPlain))
    );
  }
  if (!open || isInStyle || prominence(cell) > prominence(open.cell) - 1) {
    return !(
      open &&
      kindsWithCaptions.includes(open.kind) &&
      open.kind !== 'skills' &&
      !mainKinds.includes(kind) &&
      line.text.endsWith(':') &&
      !open.line.text.includes(':')
    );
  }
  return (
    !startsLowerCase(cell.text) &&
    (mainKinds.includes(kind) ||
      cell.size > 1.25 * style.bodySize ||
      (!isPlain && !kindsWithCaptions.includes(open.kind)))
  );
}

/** Gives each line the section that it stands in. */
export function assignSections(lines: Line[]): SectionLine[] {
  const headings = lines.map(readHeading);
  const style = findHouseStyle(lines, headings);
  const firstEmail = lines.findIndex(line => line.text.includes('@'));
  const isInOtherLanguage = !headings.some(Boolean);
  const openByFlow = new Map<Line['flow'], Heading>();

  return lines.flatMap((line, index): SectionLine[] => {
    // The name, or another title that outranks the headings, starts afresh.
    if (
      !headings[index] &&
      line.size >
        1.25 *
          Math.max(
            1.25 * style.bodySize,
            openByFlow.get(line.flow)?.cell.size ?? 0,
          )
    ) {
      openByFlow.delete(line.flow);
    }
    const open = openByFlow.get(line.flow);
    // Above the contact details, an unknown heading is more likely the headline.
    const hasPassedContacts =
      firstEmail >= 0 && index > firstEmail && isInOtherLanguage;
    const heading =
      headings[index] ??
      (index > 1 && open?.line !== lines[index - 1]
        ? readLookalike(line, style, open)
        : undefined);
    if (
      !heading ||
      (heading.kind === 'unknown' && !open && !hasPassedContacts) ||
      !opensSection(heading, open, style)
    ) {
      return [{ ...line, section: open?.kind ?? 'top', isHeading: false }];
    }
    openByFlow.set(line.flow, heading);
    const section = heading.kind;
    const headingLine = {
      ...withCells(line, [heading.cell]),
      bullet: false,
      section,
      isHeading: true,
    };
    return heading.rest.length > 0
      ? [
          headingLine,
          {
            ...withCells(line, heading.rest),
            spaceAbove: false,
            section,
            isHeading: false,
          },
        ]
      : [headingLine];
  });
}
