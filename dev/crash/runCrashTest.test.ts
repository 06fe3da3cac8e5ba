import { expect, test } from 'vitest';
import { createTestDatabase } from '../support';
import { runCrashTest } from './runCrashTest';

test(
  'writes stay durable and atomic across SIGKILL',
  { timeout: 180_000 },
  async () => {
    // One kill for each kind of operation. runCrashTest asserts the invariants.
    const { interruptedCount } = await runCrashTest({
      killCount: 5,
      databaseUrl: await createTestDatabase(),
    });
    expect(interruptedCount).toBeGreaterThan(0);
  },
);
