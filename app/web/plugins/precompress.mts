import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

const TEXT_FILE = /\.(css|html|js|svg)$/;
const compressors = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function writeCompressedCopies(file: string): Promise<void> {
  const content = await readFile(file);
  for (const [extension, compress] of Object.entries(compressors)) {
    await writeFile(`${file}.${extension}`, await compress(content));
  }
}

/** Writes .br and .gz siblings, so that the server compresses nothing per request. */
export const precompress = (): Plugin => ({
  name: 'deskhand:precompress',
  apply: 'build',
  async writeBundle({ dir = '' }, bundle) {
    const names = Object.keys(bundle).filter(name => TEXT_FILE.test(name));
    await Promise.all(
      names.map(name => writeCompressedCopies(path.join(dir, name))),
    );
  },
});
