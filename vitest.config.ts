import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/**/*.test.ts'],
    // These need PostgreSQL and run under server/vitest.postgres.config.ts.
    exclude: [...configDefaults.exclude, 'server/src/db/postgres/**'],
    // No test mocks a module, so each worker loads the server's modules once.
    isolate: false,
    globalSetup: 'scripts/buildServer.mjs',
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
