import type { Link } from '../document';
import {
  pdfium,
  runtime,
  scratch,
  scratchBytes,
  scratchFloat,
  scratchText,
  type PageHandles,
} from './pdfium';

const maxLinksPerPage = 100;
const cursor = runtime.wasmExports.malloc(8);

function readCoveredText(link: number, textPage: number): string {
  pdfium.FPDFLink_GetAnnotRect(link, scratch);
  const [left = 0, top = 0, right = 0, bottom = 0] = [0, 1, 2, 3].map(
    scratchFloat,
  );
  const length = pdfium.FPDFText_GetBoundedText(
    textPage,
    left,
    top,
    right,
    bottom,
    scratch,
    scratchBytes / 2,
  );
  return length > 0 ? runtime.UTF16ToString(scratch, length * 2).trim() : '';
}

export function readLinks(
  { document, page }: PageHandles,
  textPage: number,
): Link[] {
  const links: Link[] = [];
  runtime.HEAP32[cursor / 4] = 0;
  while (
    links.length < maxLinksPerPage &&
    pdfium.FPDFLink_Enumerate(page, cursor, cursor + 4)
  ) {
    const link = runtime.HEAP32[cursor / 4 + 1] ?? 0;
    const action = pdfium.FPDFLink_GetAction(link);
    const target =
      action &&
      scratchText(
        pdfium.FPDFAction_GetURIPath(document, action, scratch, scratchBytes),
      );
    if (target) {
      links.push({ target, text: readCoveredText(link, textPage) });
    }
  }
  return links;
}
