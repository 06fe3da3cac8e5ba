import { readScan, startOcr } from './formats/ocr';
import { parseDocument } from './parseDocument';
import { serveRequests } from '../processes/serveRequests';
import type { ReadRequest, ResumeReading } from './types';

const ocr = await startOcr();

serveRequests<ReadRequest, ResumeReading>(async ({ bytes, hints }) =>
  parseDocument(await readScan(ocr, bytes), hints),
);
