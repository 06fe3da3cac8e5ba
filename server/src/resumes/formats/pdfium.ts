import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

/** The parts of the Emscripten runtime in use, which the package leaves untyped. */
type Runtime = {
  HEAPU8: Uint8Array;
  HEAP32: Int32Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
  UTF8ToString(pointer: number, maxBytes: number): string;
  UTF16ToString(pointer: number, maxBytes: number): string;
  wasmExports: { malloc(bytes: number): number; free(pointer: number): void };
};

export const pdfium: WrappedPdfiumModule = await init({
  wasmBinary: readFileSync(
    createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'),
  ).buffer,
});
pdfium.PDFiumExt_Init();

export const runtime: Runtime = pdfium.pdfium;

type TextFunctions = Pick<
  WrappedPdfiumModule,
  | 'FPDFText_GetCharOrigin'
  | 'FPDFText_GetFontSize'
  | 'FPDFText_GetLooseCharBox'
  | 'FPDFText_GetMatrix'
  | 'FPDFText_GetTextObject'
  | 'FPDFText_GetUnicode'
  | 'FPDFText_IsGenerated'
  | 'FPDFTextObj_GetFont'
  | 'FPDFTextObj_GetTextRenderMode'
>;

/** The functions called for each character. They take only numbers, so they need no `cwrap`, which costs more than they do. */
export const textFunctions = runtime.wasmExports as unknown as TextFunctions;

/** Where PDFium writes its answers. Each is read before the next call. */
export const scratchBytes = 2048;
export const scratch = runtime.wasmExports.malloc(scratchBytes);

export const scratchFloat = (index: number): number =>
  runtime.HEAPF32[scratch / 4 + index] ?? 0;
export const scratchDouble = (index: number): number =>
  runtime.HEAPF64[scratch / 8 + index] ?? 0;

/** PDFium writes nothing when the text would not fit. */
export const scratchText = (length: number): string =>
  length > 0 && length <= scratchBytes
    ? runtime.UTF8ToString(scratch, length)
    : '';

export type PageHandles = { document: number; page: number };

/** Yields the handles of each page, valid until the next. Throws for a locked or broken file. */
export function* openPages(
  bytes: Uint8Array,
  maxPages: number,
): Generator<PageHandles> {
  const file = runtime.wasmExports.malloc(bytes.length);
  runtime.HEAPU8.set(bytes, file);
  const document = pdfium.FPDF_LoadMemDocument(file, bytes.length, '');
  try {
    if (!document) {
      throw new Error('The PDF is locked or broken.');
    }
    const count = Math.min(pdfium.FPDF_GetPageCount(document), maxPages);
    for (let index = 0; index < count; index++) {
      const page = pdfium.FPDF_LoadPage(document, index);
      if (!page) {
        throw new Error('A page of the PDF is broken.');
      }
      try {
        yield { document, page };
      } finally {
        pdfium.FPDF_ClosePage(page);
      }
    }
  } finally {
    pdfium.FPDF_CloseDocument(document);
    runtime.wasmExports.free(file);
  }
}
