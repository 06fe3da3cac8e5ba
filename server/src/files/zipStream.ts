import type { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export type ZipEntry = {
  path: string;
  /** Called when the entry's turn comes, so only one is open at a time. */
  open(): Readable | Promise<Readable>;
};

/** A ZIP that is written as fast as it is read. Only text is compressed: PDFs and DOCX files already are. */
export function zipStream(entries: Iterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  let source: Readable | undefined;
  zip.on('error', fail);
  output.on('close', () => source?.destroy());
  for (const { path, open } of entries) {
    const compress = /\.(csv|jsonl?)$/.test(path);
    zip.addReadStreamLazy(path, { compress }, supply =>
      Promise.resolve(open()).then(stream => {
        source = stream.on('error', fail);
        supply(null, source);
      }, fail),
    );
  }
  zip.end();
  return output;
}

/** A user's text as one part of a path, which no unzip program can take for a folder. */
export function asFileName(text: string): string {
  return [...text.replace(/[\\/:*?"<>|\p{Cc}]|^\.+$/gu, '_')]
    .slice(-80)
    .join('');
}
