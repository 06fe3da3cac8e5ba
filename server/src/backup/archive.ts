import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { extract, pack, type Pack } from 'tar-stream';
import { writeFileAtomically } from '../files/atomicWrite';
import { SetupError } from '../setupError';

export type Entry = { name: string; bytes: Buffer };
export type AddEntry = (entry: Entry) => Promise<void>;
type EntryWriter<Result> = (addEntry: AddEntry) => Promise<Result>;

/** The last entry: a SHA-256 of the name, length and bytes of every other entry, in order. */
const checksumEntryName = 'sha256';
/** Bounds memory use when an entry header has a corrupt size. */
const maxEntryBytes = 256 * 1024 * 1024;
const highWaterMark = 1024 * 1024;

function updateChecksum(checksum: Hash, { name, bytes }: Entry): void {
  checksum.update(`${name} ${bytes.length}\n`).update(bytes);
}

function packEntry(tar: Pack, { name, bytes }: Entry): Promise<void> {
  return new Promise((resolve, reject) => {
    tar
      .entry({ name, mode: 0o600 }, bytes, error =>
        error ? reject(error) : resolve(),
      )
      .on('error', reject);
  });
}

async function packEntries<Result>(
  tar: Pack,
  writeEntries: EntryWriter<Result>,
): Promise<Result> {
  const checksum = createHash('sha256');
  try {
    const result = await writeEntries(entry => {
      updateChecksum(checksum, entry);
      return packEntry(tar, entry);
    });
    const bytes = Buffer.from(checksum.digest('hex'));
    await packEntry(tar, { name: checksumEntryName, bytes });
    tar.finalize();
    return result;
  } catch (error) {
    tar.destroy(error as Error);
    throw error;
  }
}

/** Atomically writes a tar file with mode 0600. A failure or abort removes the partial file. */
export function writeArchive<Result>(
  path: string,
  signal: AbortSignal | undefined,
  writeEntries: EntryWriter<Result>,
): Promise<Result> {
  return writeFileAtomically(path, async partialPath => {
    const file = await open(partialPath, 'w', 0o600);
    const tar = pack();
    const writing = pipeline(
      Readable.from(tar),
      file.createWriteStream({ flush: true, highWaterMark }),
      { signal },
    );
    const packing = packEntries(tar, writeEntries);
    // A failure in either rejects both, and only `writing` always has the root cause.
    await Promise.allSettled([writing, packing]);
    await writing;
    return packing;
  });
}

export function createCorruptArchiveError(path: string): SetupError {
  return new SetupError(`${path} is damaged, or is not a Deskhand backup.`);
}

async function* readTar(path: string): AsyncGenerator<Entry> {
  const tar = extract();
  const file = createReadStream(path, { highWaterMark });
  file
    .on('error', error => tar.destroy(error))
    .pipe(tar as unknown as NodeJS.WritableStream);
  try {
    for await (const entry of tar) {
      if (entry.header.size > maxEntryBytes) {
        return;
      }
      yield { name: entry.header.name, bytes: await buffer(entry) };
    }
  } catch (cause) {
    throw file.errored
      ? SetupError.because(`${path} can't be read`, cause)
      : createCorruptArchiveError(path);
  } finally {
    file.destroy();
  }
}

/** Returns the checksum. It is verified after the last entry, so entries are untrusted until then. */
export async function* readArchive(
  path: string,
): AsyncGenerator<Entry, string> {
  const checksum = createHash('sha256');
  let expectedChecksum: string | undefined;
  for await (const entry of readTar(path)) {
    if (entry.name === checksumEntryName) {
      expectedChecksum = String(entry.bytes);
    } else {
      updateChecksum(checksum, entry);
      yield entry;
    }
  }
  if (expectedChecksum !== checksum.digest('hex')) {
    throw createCorruptArchiveError(path);
  }
  return expectedChecksum;
}
