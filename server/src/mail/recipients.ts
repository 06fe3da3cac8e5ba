import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Backend } from '../backend';
import type { AgencyRow } from '../db/tables/accounts';

export type Recipient = AgencyRow | 'postmaster';

const postmasterFiles = 100;
const postmasterBytes = 256 * 1024;

/** Whose address this is, in any letter case and with any "+tag". */
export async function findRecipient(
  { database, settings }: Backend,
  address: string,
): Promise<Recipient | undefined> {
  const [, name = '', domain = settings.inboundDomain] =
    /^([^@+]+)(?:\+[^@]*)?(?:@(.+))?$/.exec(address.toLowerCase()) ?? [];
  if (domain !== settings.inboundDomain) {
    return undefined;
  }
  if (name === 'postmaster') {
    return name;
  }
  return database.root
    .selectFrom('agencies')
    .selectAll()
    .where('inboundName', '=', name)
    .executeTakeFirst();
}

/** Every mail server must accept this address, from anyone, so the space it can take is fixed. */
export async function keepForPostmaster(
  { settings, clock, log }: Backend,
  raw: Buffer,
): Promise<void> {
  const folder = join(settings.dataDir, 'postmaster');
  const file = join(folder, `${clock.now().getTime()}-${randomUUID()}.eml`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(file, raw.subarray(0, postmasterBytes), { flush: true });
  log.warn({ file }, 'Mail arrived for the postmaster');
  const oldest = (await readdir(folder)).sort().slice(0, -postmasterFiles);
  await Promise.all(
    oldest.map(name => rm(join(folder, name), { force: true })),
  );
}
