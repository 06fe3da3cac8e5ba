import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const builtCommand = fileURLToPath(
  new URL('../../dist/server/cli.mjs', import.meta.url),
);

export type ServerProcess = {
  url: string;
  inboundPort: number;
  pid: number;
  /** Everything it has printed so far. */
  output(): string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

export type CommandSettings = NodeJS.ProcessEnv & { DATA_DIR: string };

/** Starts the built `deskhand` with only these settings, as an operator would. */
export function spawnCommand(
  words: string[],
  settings: CommandSettings,
): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, [builtCommand, ...words], {
    // Away from any .env file in the checkout.
    cwd: settings.DATA_DIR,
    env: {
      PORT: '0',
      INBOUND_SMTP_PORT: '0',
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...settings,
    },
  });
}

export async function runCommand(
  words: string[],
  settings: CommandSettings,
): Promise<{ exitCode: number | null; output: string }> {
  const child = spawnCommand(words, settings);
  const [printed, complaints] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, output: printed + complaints };
}

export function startServerProcess(
  settings: CommandSettings,
): Promise<ServerProcess> {
  return untilServing(spawnCommand(['serve'], settings));
}

export async function untilServing(
  child: ChildProcessWithoutNullStreams,
): Promise<ServerProcess> {
  const exited = once(child, 'close');
  let output = '';
  const [, url = '', inboundPort] = await new Promise<RegExpMatchArray>(
    (resolve, reject) => {
      const collect = (chunk: Buffer): void => {
        output += chunk;
        const ready = output.match(
          /^.* at (\S+)\/app\/.*mail on port (\d+)\n/s,
        );
        if (ready) {
          resolve(ready);
        }
      };
      child.stdout.on('data', collect);
      child.stderr.on('data', collect);
      exited.then(() => reject(new Error(output)), reject);
    },
  );
  return {
    url,
    inboundPort: Number(inboundPort),
    pid: child.pid ?? 0,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
