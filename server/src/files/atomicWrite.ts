import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function syncDirectory(path: string): Promise<void> {
  // Windows cannot sync a directory, and journals new entries by itself.
  if (process.platform !== 'win32') {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}

/** The file gets its name only once `fill` has written and flushed all of it. */
export async function writeFileAtomically<Result>(
  path: string,
  fill: (partialPath: string) => Promise<Result>,
): Promise<Result> {
  const partialPath = `${path}.${process.pid}.partial`;
  try {
    const result = await fill(partialPath);
    await rename(partialPath, path);
    await syncDirectory(dirname(path));
    return result;
  } catch (error) {
    await rm(partialPath, { force: true });
    throw error;
  }
}
