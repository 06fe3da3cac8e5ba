import { readDoc } from './formats/doc';
import { readDocx } from './formats/docx';
import { readPdf } from './formats/pdf';
import { parseDocument } from './parseDocument';
import { serveRequests } from '../processes/serveRequests';
import type { ReadRequest, TextReading } from './types';

const readers = { pdf: readPdf, docx: readDocx, doc: readDoc };

serveRequests<ReadRequest, TextReading>(async ({ bytes, format, hints }) => {
  try {
    const document = await readers[format](bytes);
    const reading = parseDocument(document, hints);
    const isResume = reading.status === 'read' && reading.isResume;
    return { reading, needsOcr: Boolean(document.hasUnreadPages) && !isResume };
  } catch (error) {
    // After a WebAssembly trap PDFium's memory cannot be trusted with the next file.
    if (error instanceof Error && error.name === 'RuntimeError') {
      throw error;
    }
    return { reading: { status: 'unreadable' }, needsOcr: false };
  }
});
