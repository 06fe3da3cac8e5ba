import { readFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const sourceDir = join(root, 'server/src');

// Each of these has many small ES modules, which are slow to load unbundled.
const bundledPackages = [
  '@date-fns/tz',
  'date-fns',
  'html-to-text',
  'kysely',
  'libphonenumber-js',
  'postal-mime',
  'uuid',
  'zod',
];

/** Bundles the command and each `*.worker.ts`, since threads cannot load TypeScript. */
export default async function buildServer() {
  const { dependencies } = JSON.parse(
    readFileSync(join(root, 'package.json'), 'utf8'),
  );
  const bundle = (entries, options) =>
    build({
      entryPoints: entries.map(file => ({
        in: join(sourceDir, file),
        out: basename(file, '.ts'),
      })),
      outdir: join(root, 'dist/server'),
      outExtension: { '.js': '.mjs' },
      external: Object.keys(dependencies).filter(
        name => !bundledPackages.includes(name),
      ),
      absWorkingDir: root,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      ...options,
    });
  // Split, so that `--help` or a backup does not load the whole server first.
  await bundle(['cli.ts'], { splitting: true });
  await bundle(
    readdirSync(sourceDir, { recursive: true }).filter(file =>
      file.endsWith('.worker.ts'),
    ),
  );
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  await buildServer();
}
