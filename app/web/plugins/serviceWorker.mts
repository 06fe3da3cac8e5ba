import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Plugin } from 'vite';

/** Writes the service worker with this build's files listed in it, which makes browsers replace the last build's. */
export const serviceWorker = (sourceFile: string): Plugin => ({
  name: 'deskhand:service-worker',
  apply: 'build',
  enforce: 'post',
  async generateBundle(_options, bundle) {
    const files = Object.keys(bundle).sort();
    const id = createHash('sha256').update(files.join()).digest('hex');
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const BUILD = ${JSON.stringify({ id, files })};\n${await readFile(sourceFile)}`,
    });
  },
});
