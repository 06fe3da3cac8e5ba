import { spawn } from 'node:child_process';
import { once } from 'node:events';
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

/** Runs the built `deskhand serve` with only these settings, as an operator would. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv & { DATA_DIR: string },
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [builtCommand, 'serve'], {
    // Away from any .env file in the checkout.
    cwd: settings.DATA_DIR,
    env: {
      PORT: '0',
      INBOUND_SMTP_PORT: '0',
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...settings,
    },
  });
  const exited = once(child, 'close');
  let output = '';
  const [, url = '', inboundPort] = await new Promise<RegExpMatchArray>(
    (resolve, reject) => {
      const collect = (chunk: Buffer): void => {
        output += chunk;
        const ready = output.match(
          /running at (\S+)\/app\/.*mail on port (\d+)\n/s,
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
