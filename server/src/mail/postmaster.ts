import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../backend';

const maxFileCount = 100;
const maxFileBytes = 256 * 1024;

/** Every mail server must accept mail to postmaster from anyone, so its disk usage is bounded. */
export async function storePostmasterMail(
  { settings, clock, log }: Services,
  raw: Buffer,
): Promise<void> {
  const directory = join(settings.dataDir, 'postmaster');
  const file = join(directory, `${clock.now().getTime()}-${randomUUID()}.eml`);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await writeFile(file, raw.subarray(0, maxFileBytes), { flush: true });
  log.warn({ file }, 'Mail arrived for the postmaster');
  const expiredNames = (await readdir(directory))
    .sort()
    .slice(0, -maxFileCount);
  await Promise.all(
    expiredNames.map(name => rm(join(directory, name), { force: true })),
  );
}
