import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import * as z from 'zod';
import type { Entry } from './archive';

// Every later release must restore this format, so changes must be backward compatible.

const manifestEntryName = 'deskhand.json';
const zlibChunkBytes = 1024 * 1024;

const manifestSchema = z.object({
  format: z.number(),
  createdAt: z.string(),
  /** The last migration applied to the source database. */
  migration: z.string(),
  /** In archive order: each table follows the tables that its foreign keys reference. */
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()),
      rowCount: z.number(),
    }),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const currentFormatVersion = 1;

export function countRows({ tables }: Manifest, table?: string): number {
  return tables
    .filter(({ name }) => !table || name === table)
    .reduce((sum, { rowCount }) => sum + rowCount, 0);
}

export function createManifestEntry(manifest: Manifest): Entry {
  return {
    name: manifestEntryName,
    bytes: Buffer.from(JSON.stringify(manifest)),
  };
}

export function parseManifest({ name, bytes }: Entry): Manifest | undefined {
  try {
    return name === manifestEntryName
      ? manifestSchema.parse(JSON.parse(String(bytes)))
      : undefined;
  } catch {
    return undefined;
  }
}

/** Each line is one row: a JSON array in the order of the manifest's `columns`. */
export async function createRowsEntry(
  table: string,
  batchIndex: number,
  lines: string[],
): Promise<Entry> {
  return {
    name: `rows/${table}/${batchIndex}.jsonl.gz`,
    bytes: await promisify(gzip)(`${lines.join('\n')}\n`, {
      level: constants.Z_BEST_SPEED,
      chunkSize: zlibChunkBytes,
    }),
  };
}

export const parseTableName = ({ name }: Entry): string | undefined =>
  /^rows\/(\w+)\//.exec(name)?.[1];

export async function parseRows({ bytes }: Entry): Promise<unknown[][]> {
  const text = String(
    await promisify(gunzip)(bytes, { chunkSize: zlibChunkBytes }),
  );
  return text
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

export function createFileEntry(storageKey: string, bytes: Buffer): Entry {
  return { name: `files/${storageKey}`, bytes };
}

/** The pattern excludes path traversal out of the file store. */
export const parseStorageKey = ({ name }: Entry): string | undefined =>
  /^files\/([\w-]+(?:\/[\w-]+)?)$/.exec(name)?.[1];
