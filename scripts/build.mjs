import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build as buildWithVite } from 'vite';
import buildServer from './buildServer.mjs';

// `npm ci` runs this as `prepare`; the commands that install for you build afterwards, if at all.
if (!process.env.DESKHAND_INSTALLING) {
  rmSync(new URL('../dist', import.meta.url), { recursive: true, force: true });
  await buildServer();
  await buildWithVite({
    configFile: fileURLToPath(
      new URL('../app/vite.config.mts', import.meta.url),
    ),
    logLevel: 'warn',
  });
}
