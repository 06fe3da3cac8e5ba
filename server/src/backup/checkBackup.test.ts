import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { latestMigration } from '../db/migrations';
import { newDataDir } from '../testing/commands';
import { readArchive, writeArchive } from './archive';
import { checkBackup } from './checkBackup';
import {
  createFileEntry,
  createManifestEntry,
  createRowsEntry,
  parseStorageKey,
} from './format';

const checkArchive = path => checkBackup(path, () => () => {});

async function createArchive(manifestOverrides = {}) {
  const path = join(newDataDir(), 'backup.tar');
  const entries = [
    createManifestEntry({
      format: 1,
      createdAt: '',
      migration: latestMigration,
      tables: [],
      ...manifestOverrides,
    }),
    await createRowsEntry('users', 0, ['["a"]']),
    createFileEntry('agency/empty', Buffer.alloc(0)),
    createFileEntry('agency/resume', Buffer.alloc(2_048, 'resume')),
  ];
  await writeArchive(path, undefined, async addEntry => {
    for (const entry of entries) {
      await addEntry(entry);
    }
  });
  return { path, entries };
}

test.each([
  ['a changed byte', (bytes, offset) => bytes.with(offset, bytes[offset] + 1)],
  ['truncation', (bytes, offset) => bytes.subarray(0, offset)],
  [
    'a removed block',
    (bytes, offset) =>
      Buffer.concat([bytes.subarray(0, offset), bytes.subarray(offset + 512)]),
  ],
  ['a zeroed tail', (bytes, offset) => Buffer.from(bytes).fill(0, offset)],
])(
  'detects %s, unless every entry is unaffected',
  async (_name, corruptBytes) => {
    const { path, entries } = await createArchive();
    const original = readFileSync(path);
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(original.length - 1)), async offset => {
        writeFileSync(path, corruptBytes(original, offset));
        await checkArchive(path).then(
          async () =>
            expect(await Readable.from(readArchive(path)).toArray()).toEqual(
              entries,
            ),
          error => expect(error.message).toContain('is damaged'),
        );
      }),
      { seed: 10, numRuns: 75 },
    );
  },
);

test.each([{ format: 2 }, { migration: '999-later' }])(
  'rejects the backup of a newer release: %o',
  async overrides => {
    const { path } = await createArchive(overrides);
    await expect(checkArchive(path)).rejects.toThrow('A newer release');
  },
);

test.each([
  ['.', 'EISDIR'],
  ['missing.tar', 'ENOENT'],
])('reports the path %s as unreadable with %s', async (name, code) => {
  await expect(checkArchive(join(newDataDir(), name))).rejects.toThrow(
    `can't be read (${code}`,
  );
});

test.each(['files/../secret.key', 'files//a', 'files/a\\..\\b', 'a/files/b'])(
  '%s is not a storage key',
  name => {
    expect(parseStorageKey({ name })).toBeUndefined();
  },
);
