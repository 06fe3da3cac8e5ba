import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createS3Requests } from '../../server/src/files/s3Requests';
import { findFreePorts } from './freePorts';

export type S3Server = {
  /** Creates an empty bucket, and returns its S3_* settings. */
  createBucket(): Promise<Record<string, string>>;
  stop(): Promise<void>;
};

const startupTimeoutMs = 120_000;
const portFlags = ['master', 'volume', 'filer', 's3'].flatMap(component => [
  `-${component}.port`,
  `-${component}.port.grpc`,
]);

/** Starts a temporary SeaweedFS on loopback, with signature checks. Runs `WEED_PATH`, or `weed` from `PATH`. */
export async function startS3Server(): Promise<S3Server> {
  const directory = mkdtempSync(join(tmpdir(), 'deskhand-s3-'));
  const [accessKey, secretKey] = ['deskhand', randomUUID()];
  const identity = {
    name: accessKey,
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin'],
  };
  writeFileSync(
    join(directory, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );
  const ports = await findFreePorts(portFlags.length);
  const weed = spawn(
    process.env.WEED_PATH ?? 'weed',
    [
      ...['server', '-dir=.', '-ip=127.0.0.1', '-volume.max=100'],
      ...[
        '-master.peers=none',
        '-master.telemetry=false',
        '-master.volumeSizeLimitMB=1000',
      ],
      ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
      ...['-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
      ...portFlags.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    { cwd: directory, stdio: 'ignore' },
  );
  await once(weed, 'spawn');
  const exited = once(weed, 'close');

  async function createBucket(): Promise<Record<string, string>> {
    const bucketUrl = `http://127.0.0.1:${ports[portFlags.indexOf('-s3.port')]}/${randomUUID()}`;
    await createS3Requests({
      bucketUrl,
      region: 'us-east-1',
      accessKeyId: accessKey,
      secretAccessKey: secretKey,
    })('PUT', '');
    return {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    };
  }

  async function stop(): Promise<void> {
    weed.kill('SIGKILL');
    await exited;
    rmSync(directory, { recursive: true, force: true });
  }

  const timeoutSignal = AbortSignal.timeout(startupTimeoutMs);
  while (!(await createBucket().catch(() => undefined))) {
    if (timeoutSignal.aborted || weed.exitCode !== null) {
      await stop();
      throw new Error(
        `SeaweedFS did not start within ${startupTimeoutMs} ms (exitCode: ${weed.exitCode}).`,
      );
    }
    await sleep(200);
  }
  return { createBucket, stop };
}
