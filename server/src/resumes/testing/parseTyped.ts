import type { Line } from '../document';
import { buildLine, noteBlankAbove } from '../layout/buildLine';
import { parseDocument } from '../parseDocument';
import type { ResumeDetails, ResumeHints } from '../types';

const sizes: Record<string, number> = { '#': 22, '##': 13 };

function toLine(typed: string): Line | null {
  const [, mark = '', text = ''] = /^ *(?:(#{1,3}) )?(.*)/.exec(typed) ?? [];
  return buildLine([
    { text, size: sizes[mark] ?? 10, bold: mark !== '', italic: false },
  ]);
}

/** Parses text in which "#" marks a banner, "##" a heading and "###" a bold line. */
export function parseTyped(
  typed: string,
  hints: Partial<ResumeHints> = {},
): ResumeDetails & { isResume: boolean } {
  const lines = typed.split('\n').map(toLine).flatMap(noteBlankAbove);
  const reading = parseDocument(
    { lines, links: [], scanned: false },
    { country: 'GB', ...hints },
  );
  if (reading.status !== 'read') {
    throw new Error('There is no text to parse.');
  }
  return { ...reading.resume, isResume: reading.isResume };
}

/** Parses the top of a resume whose sections are of no interest. */
export function parseTop(
  top: string,
  hints?: Partial<ResumeHints>,
): ReturnType<typeof parseTyped> {
  return parseTyped(
    `${top}\n## Experience\n### Porter, Pellam Group Ltd, Exeter\t2019 - present\n## Education\nBTEC Diploma, Exe College, 2018`,
    hints,
  );
}
