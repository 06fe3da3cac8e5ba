import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { startServerProcess, type Door, type ServerProcess } from '.';

export function newDataDir(): string {
  const dir = mkdtempSync(join(tmpdir(), 'deskhand-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

/** Reads sign-in codes from what the server prints. */
export function withTerminal(server: ServerProcess): ServerProcess & Door {
  const takeCode = (email: string): Promise<string> =>
    vi.waitUntil(
      () => server.output().match(`${email}: (\\d{6})`)?.[1],
      10_000,
    );
  return { ...server, mailbox: { takeCode } };
}

/** `deskhand serve`, until the test ends. */
export async function serve(
  DATA_DIR: string,
  settings: NodeJS.ProcessEnv = {},
): Promise<ServerProcess & Door> {
  const server = await startServerProcess({ DATA_DIR, ...settings });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return withTerminal(server);
}
