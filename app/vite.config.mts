import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { precompress } from './web/plugins/precompress.mts';
import { serviceWorker } from './web/plugins/serviceWorker.mts';
import { subsetFonts } from './web/plugins/subsetFonts.mts';
import { worklets } from './web/plugins/worklets.mts';

const fromApp = (relative: string): string =>
  path.resolve(import.meta.dirname, relative);

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-calendars ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  base: '/app/',
  root: fromApp('web'),
  plugins: [
    react(),
    worklets(),
    subsetFonts({
      sourceDir: fromApp('src'),
      cacheDir: fromApp('../.cache/fonts'),
    }),
    serviceWorker(fromApp('web/serviceWorker.js')),
    precompress(),
  ],
  define: {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'process.env.API_URL': JSON.stringify(process.env.API_URL) ?? 'undefined',
    'process.env.SENTRY_DSN': JSON.stringify(process.env.SENTRY_DSN ?? ''),
  },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [worklets()],
    },
  },
  build: {
    outDir: fromApp('../dist/web'),
    emptyOutDir: true,
    // The Content-Security-Policy refuses fonts inlined as data: addresses.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 3500,
    rolldownOptions: {
      moduleTypes,
      // One bundle, as under Metro: `import()` only defers evaluation, so it cannot fail offline.
      output: { codeSplitting: false },
      onLog: (level, log, report) => {
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
          report(level, log);
        }
      },
    },
  },
}));
