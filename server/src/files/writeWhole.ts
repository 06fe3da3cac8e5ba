import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder, and journals new entries by itself.
  if (process.platform !== 'win32') {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}

/** The file gets its name only once `fill` has written and flushed all of it. */
export async function writeWhole(
  path: string,
  fill: (partialPath: string) => Promise<void>,
): Promise<void> {
  const partialPath = `${path}.${process.pid}.partial`;
  try {
    await fill(partialPath);
    await rename(partialPath, path);
  } catch (error) {
    await rm(partialPath, { force: true });
    throw error;
  }
  await syncFolder(dirname(path));
}
