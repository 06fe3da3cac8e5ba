import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { seal, unseal } from './secrets';

function keysWith(secretKey) {
  const dataDir = mkdtempSync(join(tmpdir(), 'deskhand-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  return { dataDir, secretKey };
}

test('a secret opens only with its own key and purpose', () => {
  const keys = keysWith('a'.repeat(32));
  const sealed = seal(keys, 'here', 'pässword');
  expect(unseal(keys, 'here', sealed)).toBe('pässword');
  expect(unseal(keys, 'there', sealed)).toBeUndefined();
  expect(unseal(keysWith('b'.repeat(32)), 'here', sealed)).toBeUndefined();
  expect(unseal(keys, 'here', sealed.slice(4))).toBeUndefined();
  expect(seal(keys, 'here', 'pässword')).not.toBe(sealed);
  expect(readdirSync(keys.dataDir)).toEqual([]);
});

test('without the setting, the key is a file that only its owner can read', () => {
  const keys = keysWith(undefined);
  const file = join(keys.dataDir, 'secret.key');
  const sealed = seal(keys, 'here', 'password');
  expect(unseal(keys, 'here', sealed)).toBe('password');
  expect(statSync(file).mode.toString(8)).toMatch(/600$/);
  rmSync(file);
  expect(unseal(keys, 'here', sealed)).toBeUndefined();
});
