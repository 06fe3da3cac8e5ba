import { readScan, startOcr } from './formats/ocr';
import { parseDocument } from './parseDocument';
import { answerRequests } from './processes/answerRequests';
import type { ReadRequest, ResumeReading } from './types';

const ocr = await startOcr();

answerRequests<ReadRequest, ResumeReading>(async ({ bytes, hints }) =>
  parseDocument(await readScan(ocr, bytes), hints),
);
