import { unzipSync, type UnzipFileInfo } from 'fflate';
import { refuseOver } from './fileRefusal';
import { limits } from './limits';

/** Reads only the ZIP's directory. */
export function listEntries(zip: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  const bytes = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
  refuseOver(limits.unpackedMegabytes, bytes / 2 ** 20, 'MB once unpacked');
  return entries;
}

export function unpackEntry(
  zip: Uint8Array,
  path: string,
): Uint8Array | undefined {
  return unzipSync(zip, { filter: ({ name }) => name === path })[path];
}
