import type { Line, ResumeDocument } from '../document';
import { buildLine, noteBlankAbove } from '../layout/buildLine';
import { withMargins } from '../layout/flows';

function toLines(...texts: string[]): Line[] {
  return texts
    .flatMap(text => text.split('\n'))
    .map(text => buildLine([{ text, size: 11, bold: false, italic: false }]))
    .flatMap(noteBlankAbove);
}

/** Word 97-2003 files give their text and tabs, but no sizes, weights or links. */
export async function readDoc(bytes: Uint8Array): Promise<ResumeDocument> {
  // Such files are rare, so the others do not wait for this library to load.
  const { default: WordExtractor } = await import('word-extractor');
  const file = await new WordExtractor().extract(Buffer.from(bytes));
  const lines = withMargins(
    toLines(
      file.getHeaders({ includeFooters: false }),
      file.getTextboxes({ includeBody: false }),
    ),
    toLines(
      file.getTextboxes({ includeHeadersAndFooters: false }),
      file.getBody(),
    ),
    toLines(file.getFooters()),
  );
  return { lines, links: [], scanned: false };
}
