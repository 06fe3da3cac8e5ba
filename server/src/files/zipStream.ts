import { Readable } from 'node:stream';
import { Zip, ZipPassThrough } from 'fflate';

export type ZipEntry = {
  path: string;
  /** Called when the entry's turn comes, so only one is open at a time. */
  open(): Readable | Promise<Readable>;
};

async function* zipChunks(
  entries: Iterable<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    ready.push(chunk);
  });
  for (const { path, open } of entries) {
    const file = new ZipPassThrough(path);
    zip.add(file);
    for await (const chunk of await open()) {
      file.push(chunk);
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

/** A ZIP that is written as fast as it is read. Nothing is compressed: PDFs and DOCX files already are. */
export function zipStream(entries: Iterable<ZipEntry>): Readable {
  return Readable.from(zipChunks(entries), { objectMode: false });
}

/** A user's text as one part of a path, which no unzip program can take for a folder. */
export function asFileName(text: string): string {
  return [...text.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_')].slice(-80).join('');
}
