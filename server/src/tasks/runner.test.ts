import { expect, onTestFinished, test } from 'vitest';
import { hourMs } from '../clock';
import { write } from '../db/write';
import { createLog } from '../log';
import { foundAgency, serverForFile } from '../testing';
import { claimDueTasks, leaseMs } from './leases';
import { startTaskRunner } from './runner';
import { scheduleTask } from './task';

const server = await serverForFile({}, { log: createLog({ write() {} }) });
const { agency } = await foundAgency(server);

async function schedule(kind, { delayMs = 0, failures = 0 } = {}) {
  const attempts = [];
  const task = {
    kind,
    slots: 2,
    async run({ attempt }) {
      if (attempts.push(attempt) <= failures) {
        throw new Error('Not this time');
      }
    },
  };
  await write(server.backend, { agencyId: agency.id, memberId: null }, tx =>
    scheduleTask(tx, task, {}, { delayMs }),
  );
  return { task, attempts };
}

function runnerOf(task) {
  const runner = startTaskRunner(server.backend, [task]);
  onTestFinished(runner.stop);
  return {
    after(ms) {
      server.clock.advance(ms);
      return runner.settle();
    },
  };
}

test('a task waits for its time, then runs once although two runners look for it', async () => {
  const { task, attempts } = await schedule('held', { delayMs: hourMs });
  const [first, second] = [runnerOf(task), runnerOf(task)];
  await first.after(0);
  expect(attempts).toEqual([]);
  await Promise.all([first.after(hourMs), second.after(0)]);
  await first.after(hourMs);
  expect(attempts).toEqual([1]);
});

test('a task that throws is tried again later', async () => {
  const { task, attempts } = await schedule('flaky', { failures: 1 });
  const runner = runnerOf(task);
  await runner.after(0);
  await runner.after(hourMs);
  await runner.after(hourMs);
  expect(attempts).toEqual([1, 2]);
});

test('a task claimed by a process that died comes due again', async () => {
  const { task, attempts } = await schedule('orphaned');
  await claimDueTasks(server.backend, task.kind, 1);
  const runner = runnerOf(task);
  await runner.after(0);
  expect(attempts).toEqual([]);
  await runner.after(leaseMs);
  expect(attempts).toEqual([2]);
});
