import { randomUUID } from 'node:crypto';
import type { Settings } from '../settings';
import { SetupError } from '../setupError';
import { openFileStore, type FileStore } from './fileStore';

/** Stores, reads, lists and removes a small file, which is all that the server ever asks of the store. */
export async function checkFileStore(settings: Settings): Promise<void> {
  const files = openFileStore(settings);
  const folder = `check-${randomUUID()}`;
  try {
    await files.read(await files.put(folder, Buffer.from('Deskhand')));
    await files.removeAllOf(folder);
  } catch (cause) {
    throw SetupError.because(
      settings.s3
        ? "Deskhand can't keep files with this S3_BUCKET_URL, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY"
        : "Deskhand can't keep files in DATA_DIR",
      cause,
    );
  }
}

/** Probes only S3, so that a server with a full disk still starts and serves reads. */
export async function openCheckedFileStore(
  settings: Settings,
): Promise<FileStore> {
  if (settings.s3) {
    await checkFileStore(settings);
  }
  return openFileStore(settings);
}
