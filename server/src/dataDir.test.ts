import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { deliverMail, foundAgency } from './testing';
import { newDataDir, serve } from './testing/commands';

test('everything in DATA_DIR is accessible to its owner only', async () => {
  const dataDir = newDataDir();
  const server = await serve(dataDir);
  const user = await foundAgency(server);
  await user.upload('uploadFile', 'notes.txt', 'text');
  await deliverMail(server, 'postmaster@deskhand.localhost', {});

  const modes = readdirSync(dataDir, { recursive: true }).map(path =>
    statSync(join(dataDir, path)).mode.toString(8).slice(-3),
  );
  expect(new Set(modes)).toEqual(new Set(['600', '700']));
});
