import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { filesDirIn } from '../dataDir';
import type { Settings } from '../settings';
import { createDiskStore } from './diskStore';
import { createS3Store } from './s3Store';

/** Bytes under keys. Reading a key that holds nothing fails with the code ENOENT. */
export type ByteStore = {
  /** The folder or bucket, for the operator. */
  location: string;
  /** All or nothing. Resolves once the bytes would survive a power cut. */
  write(storageKey: string, bytes: Uint8Array): Promise<void>;
  read(storageKey: string): Promise<Buffer>;
  stream(storageKey: string): Promise<Readable>;
  remove(storageKey: string): Promise<void>;
  removeAllOf(agencyId: string): Promise<void>;
};

export type FileStore = ByteStore & {
  /** Writes the bytes under a new storage key, and gives it. */
  put(agencyId: string, bytes: Uint8Array): Promise<string>;
};

export function openFileStore({
  s3,
  dataDir,
}: Pick<Settings, 's3' | 'dataDir'>): FileStore {
  const store = s3 ? createS3Store(s3) : createDiskStore(filesDirIn(dataDir));
  return {
    ...store,
    async put(agencyId, bytes) {
      const storageKey = `${agencyId}/${randomUUID()}`;
      await store.write(storageKey, bytes);
      return storageKey;
    },
  };
}

export function findBytes(
  files: ByteStore,
  storageKey: string,
): Promise<Buffer | undefined> {
  return files.read(storageKey).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    return undefined;
  });
}
