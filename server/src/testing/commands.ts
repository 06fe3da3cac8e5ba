import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import {
  createDatabaseAt,
  runCommand,
  startServerProcess,
  startTestServer,
  type CommandSettings,
  type SignInTarget,
  type ServerProcess,
  type TestServer,
} from '.';

export function newDataDir(): string {
  const dir = mkdtempSync(join(tmpdir(), 'deskhand-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

/** Reads sign-in codes from what the server prints. */
export function withTerminal(
  server: ServerProcess,
): ServerProcess & SignInTarget {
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
): Promise<ServerProcess & SignInTarget> {
  const server = await startServerProcess({ DATA_DIR, ...settings });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return withTerminal(server);
}

/** Returns the settings of an empty data directory and database, on the engine under test. */
export async function createEmptyStorage(): Promise<CommandSettings> {
  const cluster = process.env.DESKHAND_TEST_POSTGRES;
  return {
    DATA_DIR: newDataDir(),
    DATABASE_URL: cluster && (await createDatabaseAt(cluster, { empty: true })),
  };
}

export function getStorageSettings({
  backend: { settings },
}: TestServer): CommandSettings {
  return { DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl };
}

/** Runs the built CLI, asserts `expectedExitCode`, and returns stdout and stderr. */
export async function runCli(
  args: string[],
  settings: CommandSettings,
  expectedExitCode = 0,
): Promise<string> {
  const { exitCode, output } = await runCommand(args, settings);
  expect(exitCode, output).toBe(expectedExitCode);
  return output;
}

/** Starts an in-process server that stops when the current test finishes. */
export async function startScopedServer(
  settings: NodeJS.ProcessEnv = {},
): Promise<TestServer> {
  const server = await startTestServer(settings);
  onTestFinished(server.stop);
  return server;
}
