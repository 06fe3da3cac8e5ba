import { pdfium, runtime } from './pdfium';

/** One byte a pixel, from 0 for black to 255 for white. */
type GreyImage = { width: number; height: number; pixels: Uint8Array };

/** About 220 dpi on A4, whatever size the page claims to be. */
export const longSidePixels = 2560;
const greyFormat = 1;
const white = 0xffffffff;

export function renderPage(page: number, quarterTurns = 0): GreyImage {
  const sides = [
    pdfium.FPDF_GetPageWidthF(page),
    pdfium.FPDF_GetPageHeightF(page),
  ];
  const [pageWidth = 1, pageHeight = 1] =
    quarterTurns % 2 ? sides.reverse() : sides;
  const scale = longSidePixels / Math.max(pageWidth, pageHeight);
  const width = Math.ceil(pageWidth * scale);
  const height = Math.ceil(pageHeight * scale);

  const buffer = runtime.wasmExports.malloc(width * height);
  const bitmap = pdfium.FPDFBitmap_CreateEx(
    width,
    height,
    greyFormat,
    buffer,
    width,
  );
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, white);
  pdfium.FPDF_RenderPageBitmap(
    bitmap,
    page,
    0,
    0,
    width,
    height,
    quarterTurns,
    0,
  );
  const pixels = runtime.HEAPU8.slice(buffer, buffer + width * height);
  pdfium.FPDFBitmap_Destroy(bitmap);
  runtime.wasmExports.free(buffer);
  return { width, height, pixels };
}

export function toPgm({ width, height, pixels }: GreyImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
