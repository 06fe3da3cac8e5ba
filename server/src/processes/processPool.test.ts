import { fileURLToPath } from 'node:url';
import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { workerPath } from '../builtFiles';
import { limits } from '../resumes/limits';
import { createProcessPool } from './processPool';

const blockingScript = fileURLToPath(
  new URL('./blockingWorker.fixture.mjs', import.meta.url),
);

function startPool(caps, script = workerPath('resumeText')) {
  const pool = createProcessPool(script, {
    ...limits.text,
    processes: 1,
    ...caps,
  });
  onTestFinished(() => pool.close());
  return pool;
}

function request(paragraphs) {
  const xml = `<document>${'<p><r><t>Ann Lee</t></r></p>'.repeat(paragraphs)}</document>`;
  return {
    bytes: zipSync({ 'word/document.xml': strToU8(xml) }, { level: 1 }),
    format: 'docx',
    hints: { country: 'GB' },
  };
}

test('a file that takes too much memory fails alone', async () => {
  const pool = startPool({ memoryBytes: 300e6, timeoutMs: 600_000 });
  const [greedy, next] = await Promise.all([
    pool.run(request(500_000)),
    pool.run(request(1)),
  ]);
  expect(greedy).toBeNull();
  expect(next.reading.text).toBe('Ann Lee');
});

test('a file that takes too long is given up', async () => {
  expect(await startPool({ timeoutMs: 1 }).run(request(20_000))).toBeNull();
});

test('a worker that cannot start is an error, and not the fault of the file', async () => {
  await expect(
    startPool({}, workerPath('missing')).run(request(1)),
  ).rejects.toThrow('is not running');
});

test('a process that is still warming up takes the next file', async () => {
  const pool = startPool({});
  pool.warm();
  expect((await pool.run(request(1))).reading.text).toBe('Ann Lee');
});

test('a request queued behind a long one runs in a second process', async () => {
  const pool = startPool({ processes: 2, timeoutMs: 600_000 }, blockingScript);
  pool.run({ blocks: true }).catch(() => {});
  expect(await pool.run({ blocks: false })).toBe('done');
});
