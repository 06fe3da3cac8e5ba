import {
  createCipheriv,
  createDecipheriv,
  hash,
  randomBytes,
} from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';

type KeySource = Pick<Settings, 'secretKey' | 'dataDir'>;

const algorithm = 'aes-256-gcm';
const nonceLength = 12;
const authTagLength = 16;

function readKeyFile(dataDir: string): string {
  const file = join(dataDir, 'secret.key');
  if (!statSync(file, { throwIfNoEntry: false })?.size) {
    const key = randomBytes(32).toString('base64url');
    writeFileSync(file, key, { mode: 0o600, flush: true });
  }
  return readFileSync(file, 'utf8').trim();
}

function keyFrom({ secretKey, dataDir }: KeySource): Buffer {
  return hash('sha256', secretKey ?? readKeyFile(dataDir), 'buffer');
}

/** Encrypts a secret so that it opens only for the same `purpose`. */
export function seal(keys: KeySource, purpose: string, secret: string): string {
  const nonce = randomBytes(nonceLength);
  const cipher = createCipheriv(algorithm, keyFrom(keys), nonce);
  cipher.setAAD(Buffer.from(purpose));
  return Buffer.concat([
    nonce,
    cipher.update(secret),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

/** Undefined if the key or the purpose is not the one that it was sealed with. */
export function unseal(
  keys: KeySource,
  purpose: string,
  sealed: string,
): string | undefined {
  const key = keyFrom(keys);
  const bytes = Buffer.from(sealed, 'base64');
  const nonce = bytes.subarray(0, nonceLength);
  try {
    const cipher = createDecipheriv(algorithm, key, nonce, { authTagLength })
      .setAAD(Buffer.from(purpose))
      .setAuthTag(bytes.subarray(-authTagLength));
    return Buffer.concat([
      cipher.update(bytes.subarray(nonceLength, -authTagLength)),
      cipher.final(),
    ]).toString();
  } catch {
    return undefined;
  }
}
