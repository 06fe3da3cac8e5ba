import type { Cell, Line } from '../document';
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
  detectDocumentStyle,
  looksLikeHeading,
  prominence,
  type DocumentStyle,
} from './documentStyle';

export type SectionLine = Line & { section: SectionKind; isHeading: boolean };

const kindsWithCaptions: SectionKind[] = ['experience', 'skills', 'projects'];

const isPlain = (cell: Cell, { bodySize }: DocumentStyle): boolean =>
  prominence(cell) < bodySize + 0.5;

/** A heading that shares its line opens a section only where the document sets its headings that way. */
function opensInline(
  { cell, kind, line }: Heading,
  open: Heading | undefined,
  style: DocumentStyle,
): boolean {
  if (!looksLikeHeading(cell, style)) {
    return kind === 'references' && /s$/i.test(cell.text) && open !== undefined;
  }
  if (mainKinds.includes(kind)) {
    return true;
  }
  if (!open) {
    return kind !== 'languages' && !isPlain(cell, style);
  }
  const isInMargin =
    trimSeparators(line.cells[0]?.text ?? '') === cell.text &&
    !isPlain(cell, style);
  return (
    open.rest.length > 0 ||
    cell.size > style.bodySize + 0.4 ||
    (isInMargin && open.kind !== 'skills')
  );
}

/** "Achievements" within a job, or "Languages:" among skills, is a caption and ends nothing. */
function opensSection(
  heading: Heading,
  open: Heading | undefined,
  style: DocumentStyle,
): boolean {
  const { cell, kind, line } = heading;
  const isListItem =
    isPlain(cell, style) ||
    (open && !open.line.bullet && cell.size < style.bodySize + 1);
  if (line.bullet && isListItem) {
    return false;
  }
  if (heading.rest.length > 0) {
    return opensInline(heading, open, style);
  }
  if (!open) {
    return true;
  }
  const isMain = mainKinds.includes(kind);
  const mayBeCaption = kindsWithCaptions.includes(open.kind) && !isMain;
  if (
    looksLikeHeading(cell, style) ||
    prominence(cell) > prominence(open.cell) - 1
  ) {
    const addsColon = line.text.endsWith(':') && !open.line.text.includes(':');
    return !(mayBeCaption && addsColon && open.kind !== 'skills');
  }
  const standsOut =
    cell.size > 1.25 * style.bodySize ||
    (!mayBeCaption && !isPlain(cell, style));
  return !startsLowerCase(cell.text) && (isMain || standsOut);
}

/** A heading gets a line of its own. */
function toLines({ line, cell, rest, kind: section }: Heading): SectionLine[] {
  const heading = {
    ...withCells(line, [cell]),
    bullet: false,
    section,
    isHeading: true,
  };
  const beside = {
    ...withCells(line, rest),
    spaceAbove: false,
    section,
    isHeading: false,
  };
  return rest.length > 0 ? [heading, beside] : [heading];
}

/** Gives each line the section that it stands in. */
export function assignSections(lines: Line[]): SectionLine[] {
  const headings = lines.map(readHeading);
  const style = detectDocumentStyle(lines, headings);
  // An unknown heading is more likely the headline, unless none is known and the contact details have gone by.
  const emailIndex = headings.some(Boolean)
    ? -1
    : lines.findIndex(line => line.text.includes('@'));
  const openByFlow = new Map<Line['flow'], Heading>();

  return lines.flatMap((line, index) => {
    // The name, or another title that outranks the headings, starts afresh.
    const headingSize = Math.max(
      1.25 * style.bodySize,
      openByFlow.get(line.flow)?.cell.size ?? 0,
    );
    if (!headings[index] && line.size > 1.25 * headingSize) {
      openByFlow.delete(line.flow);
    }
    const open = openByFlow.get(line.flow);
    const mayBeHeading = index > 1 && open?.line !== lines[index - 1];
    const heading =
      headings[index] ??
      (mayBeHeading ? readLookalike(line, style, open) : undefined);
    const isHeadline =
      heading?.kind === 'unknown' &&
      !open &&
      (emailIndex < 0 || index <= emailIndex);
    if (!heading || isHeadline || !opensSection(heading, open, style)) {
      return { ...line, section: open?.kind ?? 'top', isHeading: false };
    }
    openByFlow.set(line.flow, heading);
    return toLines(heading);
  });
}
