import { isProse, namesRole } from '../phrases/phraseKinds';
import type { Piece } from './pieces';
import type { SectionLine } from './sections';

const introducesSomeone =
  /\b(?:(?:presented|submitted|prepared|represented|introduced|supplied) by|your (?:consultant|recruiter)|(?:arrange|book) an interview|all (?:enquiries|inquiries)|(?:contact|approach) the candidate|terms of business|next of kin|emergency contact)\b|^refer(?:ee|ence)s?(?: \d)? ?[:–-](?!.*request)/i;
const agencyName =
  /\p{L} (?:recruitment|recruiting|staffing|personnel|resourcing|talent (?:partners|solutions|group)|search (?:partners|group)|employment agency|manpower)\b/iu;
const agencyMailbox = /^(?:cvs|resumes|jobs|careers|recruit\w*|candidates)@/i;
const contactLabels = ['email', 'phone', 'mobile', 'fax', 'link'];
const longestBlock = 5;

function opensBlock({ text, label, line }: Piece): boolean {
  const isLetterhead =
    line.section === 'top' &&
    !label &&
    (agencyName.test(text) || agencyMailbox.test(text)) &&
    !namesRole(line.text) &&
    !isProse(text);
  return (
    label === 'otherPerson' || isLetterhead || introducesSomeone.test(text)
  );
}

/** A block about somebody else runs on until the layout, a new kind of label or a second phone shows that it is over. */
function readBlock(
  first: Piece,
  lines: SectionLine[],
  pieces: Piece[][],
): Piece[] {
  const onLine = pieces[first.lineIndex] ?? [];
  const block = first.label ? onLine.slice(onLine.indexOf(first)) : [...onLine];
  const holds = (pattern: RegExp, some: Piece[]): boolean =>
    some.some(piece => pattern.test(piece.text));

  for (
    let index = first.lineIndex + 1;
    index <= first.lineIndex + longestBlock;
    index++
  ) {
    const line = lines[index];
    const next = pieces[index] ?? [];
    const isSetApart =
      !line ||
      line.isHeading ||
      line.flow !== first.line.flow ||
      line.size > first.size + 0.5 ||
      (line.spaceAbove && line.size > first.size - 1);
    const repeats = [/@/, /\d{3}[ .-]?\d{3}/].some(
      pattern => holds(pattern, block) && holds(pattern, next),
    );
    const isFormRow =
      first.label !== undefined &&
      holds(/\d{3}/, onLine) &&
      next[0]?.label !== undefined;
    if (
      isSetApart ||
      repeats ||
      isFormRow ||
      next.some(({ label }) => label && !contactLabels.includes(label))
    ) {
      break;
    }
    block.push(...next);
  }
  return block;
}

/** The pieces that are about a referee, a relative, a past manager or the agency that sent the resume. */
export function findOthersPieces(
  lines: SectionLine[],
  pieces: Piece[][],
): Set<Piece> {
  const others = new Set<Piece>();
  let areRefereesListed = true;
  let previous: Piece | undefined;
  for (const piece of pieces.flat()) {
    const { line, label, text, lineIndex } = piece;
    if (line.section === 'references') {
      areRefereesListed = lines[lineIndex - 1]?.isHeading
        ? !/request|anfrage|demande/i.test(line.text)
        : areRefereesListed;
    }
    if (
      label === 'relative' ||
      (label === 'title' &&
        previous?.label === 'relative' &&
        /occupation/i.test(line.text)) ||
      (line.section === 'references' && areRefereesListed) ||
      /^[sdw]\/o\b/i.test(text)
    ) {
      others.add(piece);
    } else if (!others.has(piece) && opensBlock(piece)) {
      readBlock(piece, lines, pieces).forEach(member => others.add(member));
    }
    previous = piece;
  }
  return others;
}
