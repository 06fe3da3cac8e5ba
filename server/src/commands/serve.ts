import { once } from 'node:events';
import { holdingDataDir } from '../dataDir';
import type { Settings } from '../settings';
import { startServer } from '../startServer';
import { createShutdownSignal } from './shutdownSignal';

const shutdownGraceMs = 10_000;

async function serveUntilStopped(settings: Settings): Promise<void> {
  const server = await startServer(settings);
  console.log(
    `Deskhand is running at ${settings.publicUrl ?? server.url}/app/`,
  );
  if (settings.publicUrl) {
    console.log(`It listens at ${server.url}/app/`);
  }
  console.log(`Its data is in ${settings.dataDir}`);
  console.log(`It receives mail on port ${server.inboundPort}`);
  if (!settings.smtpUrl) {
    console.log('SMTP_URL is not set, so sign-in codes are printed here.');
  }
  await once(createShutdownSignal(), 'abort');
  // Everything acknowledged is already on disk, so a stuck connection is not worth waiting for.
  setTimeout(() => process.exit(1), shutdownGraceMs).unref();
  await server.stop();
}

export function serve(settings: Settings): Promise<void> {
  return holdingDataDir(settings, () => serveUntilStopped(settings));
}
