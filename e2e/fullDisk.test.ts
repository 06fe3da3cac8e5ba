import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { addCandidate, deliverMail, foundAgency } from '../dev/support';
import { newDataDir, serve } from '../server/src/testing/commands';

const fileContent = Buffer.alloc(10_000, 'a');

/** With a low RLIMIT_FSIZE the kernel rejects the process's file writes, as it does over a disk quota. */
function setFileSizeLimit(pid: number, bytes: number | 'unlimited'): void {
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
}

async function startWithFullDisk() {
  const dataDir = newDataDir();
  const server = await serve(dataDir);
  const user = await foundAgency(server);
  const candidate = await addCandidate(user);
  setFileSizeLimit(server.pid, 1);
  return { dataDir, server, user, candidate };
}

describe('while the disk is full', () => {
  test('a write fails with 503 and names the disk', async () => {
    const { user } = await startWithFullDisk();
    await expect(addCandidate(user)).rejects.toMatchObject({
      status: 503,
      message: expect.stringMatching(/disk.*full/),
    });
  });

  test('reads succeed', async () => {
    const { user, candidate } = await startWithFullDisk();
    expect(await user.call('getCandidate', { params: candidate })).toEqual(
      candidate,
    );
  });

  test('a failed upload leaves no partial file', async () => {
    const { dataDir, user } = await startWithFullDisk();
    await expect(
      user.upload('uploadFile', 'notes.txt', fileContent),
    ).rejects.toMatchObject({
      problem: { code: 'disk_full' },
    });
    const entries = readdirSync(join(dataDir, 'files'), {
      recursive: true,
      withFileTypes: true,
    });
    expect(entries.filter(entry => entry.isFile())).toEqual([]);
  });
});

describe('after disk space is freed', () => {
  test('a failed write succeeds on retry', async () => {
    const { server, user } = await startWithFullDisk();
    const fields = { lastName: 'Retried', email: 'retried@example.com' };
    await expect(addCandidate(user, fields)).rejects.toMatchObject({
      status: 503,
    });

    setFileSizeLimit(server.pid, 'unlimited');
    await addCandidate(user, fields);

    expect(
      await user.call('search', { query: { q: 'Retried' } }),
    ).toMatchObject({ total: 1 });
  });

  test('mail that was deferred with 451 is stored on retry', async () => {
    const { server, user } = await startWithFullDisk();
    const sendMail = () =>
      deliverMail(server, user.agency.inboundAddress, { subject: 'Deferred' });
    await expect(sendMail()).rejects.toMatchObject({ responseCode: 451 });

    setFileSizeLimit(server.pid, 'unlimited');
    await sendMail();

    expect((await user.call('listThreads')).items).toMatchObject([
      { subject: 'Deferred' },
    ]);
  });
});
