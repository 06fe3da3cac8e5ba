import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** The server's tests again, on PostgreSQL. The readers of files use no database. */
export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  test: {
    include: ['{server,dev}/**/*.test.ts'],
    exclude: [
      '**/node_modules',
      'server/src/{db/sqlite,mail/reading,resumes,sheets}/**',
    ],
    isolate: false,
    globalSetup: ['scripts/buildServer.mjs', 'dev/support/postgresSetup.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
