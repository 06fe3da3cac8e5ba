import { statSync } from 'node:fs';
import { migrationNames } from '../db/migrations';
import { SetupError } from '../setupError';
import { createCorruptArchiveError, readArchive } from './archive';
import {
  currentFormatVersion,
  parseManifest,
  parseStorageKey,
  type Manifest,
} from './format';
import type { ProgressReporter } from './progress';

export type CheckedBackup = {
  path: string;
  manifest: Manifest;
  checksum: string;
  fileCount: number;
};

/** Reads the whole archive. Throws if it is corrupt or was written by a newer release. */
export async function checkBackup(
  path: string,
  startProgress: ProgressReporter,
): Promise<CheckedBackup> {
  let remainingBytes = statSync(path, { throwIfNoEntry: false })?.size ?? 0;
  const advanceProgress = startProgress('Checking the archive', remainingBytes);
  let manifest: Manifest | undefined;
  let fileCount = 0;
  const entries = readArchive(path);
  let next = await entries.next();
  for (; !next.done; next = await entries.next()) {
    manifest ??= parseManifest(next.value);
    fileCount += parseStorageKey(next.value) ? 1 : 0;
    remainingBytes -= next.value.bytes.length;
    advanceProgress(next.value.bytes.length);
  }
  advanceProgress(remainingBytes);
  if (!manifest) {
    throw createCorruptArchiveError(path);
  }
  if (
    manifest.format > currentFormatVersion ||
    !migrationNames.includes(manifest.migration)
  ) {
    throw new SetupError(
      `A newer release of Deskhand made ${path}. Upgrade Deskhand to restore it.`,
    );
  }
  return { path, manifest, checksum: next.value, fileCount };
}
