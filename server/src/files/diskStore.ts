import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ByteStore } from './fileStore';
import { syncDirectory, writeFileAtomically } from './atomicWrite';

export function createDiskStore(root: string): ByteStore {
  return {
    location: root,
    async write(storageKey, bytes) {
      const path = join(root, storageKey);
      const made = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      if (made) {
        await Promise.all([syncDirectory(root), syncDirectory(dirname(root))]);
      }
      await writeFileAtomically(path, partialPath =>
        writeFile(partialPath, bytes, { flush: true, mode: 0o600 }),
      );
    },
    read: storageKey => readFile(join(root, storageKey)),
    stream: async storageKey =>
      (await open(join(root, storageKey))).createReadStream(),
    remove: storageKey => rm(join(root, storageKey), { force: true }),
    removeAllOf: agencyId =>
      rm(join(root, agencyId), { recursive: true, force: true }),
  };
}
