import {
  PDFDocument,
  concatTransformationMatrix,
  drawObject,
  rotateDegrees,
  translate,
} from 'pdf-lib';
import { renderPage } from '../formats/pageImage';
import { openPages } from '../formats/pdfium';

/** A PDF's pages as pictures only: grey ink on speckled paper, fed in askew or the wrong way up. */
export async function writeScan(
  original: Uint8Array,
  turnDegrees: number,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const [pageWidth, pageHeight] =
    Math.round(turnDegrees / 90) % 2 === 0 ? [595, 842] : [842, 595];
  for (const { page } of openPages(original, 10)) {
    const { width, height, pixels } = renderPage(page);
    const worn = pixels.map(
      (grey, index) =>
        40 + grey * 0.75 + ((Math.imul(index, index + 40503) >>> 13) % 4) * 4,
    );
    const image = pdf.context.flateStream(worn, {
      Subtype: 'Image',
      Width: width,
      Height: height,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    });
    const sheet = pdf.addPage([pageWidth, pageHeight]);
    sheet.pushOperators(
      translate(pageWidth / 2, pageHeight / 2),
      rotateDegrees(turnDegrees),
      concatTransformationMatrix(595, 0, 0, 842, -595 / 2, -842 / 2),
      drawObject(sheet.node.newXObject('Scan', pdf.context.register(image))),
    );
  }
  return pdf.save();
}
