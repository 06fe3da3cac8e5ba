import { workerPath } from '../builtFiles';
import { detectResumeFormat } from './formats/detectResumeFormat';
import { limits } from './limits';
import { createProcessPool } from '../processes/processPool';
import type {
  ReadRequest,
  ResumeHints,
  ResumeReading,
  TextReading,
} from './types';

export type ResumeReader = {
  /** Rejects only for a fault that is not the file's, such as a shutdown, so the caller can try again. */
  read(bytes: Uint8Array, hints: ResumeHints): Promise<ResumeReading>;
  /** Starts a reader ahead of a file that is on its way. */
  warm(): void;
  close(): Promise<void>;
};

const unreadable = { status: 'unreadable' } as const;

export function createResumeReader(): ResumeReader {
  const text = createProcessPool<ReadRequest, TextReading>(
    workerPath('resumeText'),
    limits.text,
  );
  // Scans queue apart, so that they never hold up an ordinary file.
  const ocr = createProcessPool<ReadRequest, ResumeReading>(
    workerPath('resumeScan'),
    limits.ocr,
  );

  return {
    async read(bytes, hints) {
      const format =
        bytes.length <= limits.fileBytes && detectResumeFormat(bytes);
      if (!format) {
        return unreadable;
      }
      const request = { bytes, format, hints };
      const { reading = unreadable, needsOcr } =
        (await text.run(request)) ?? {};
      const scan = needsOcr ? await ocr.run(request) : null;
      return scan?.status === 'read' ? scan : reading;
    },
    warm: text.warm,
    async close() {
      await Promise.all([text.close(), ocr.close()]);
    },
  };
}
