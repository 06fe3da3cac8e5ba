import { readFileSync, statSync } from 'node:fs';
import { parse } from 'dotenv';
import { ensureString } from 'ensure-string';
import { SetupError } from '../setupError';

function readEnvFile(): string {
  if (!statSync('.env', { throwIfNoEntry: false })?.isFile()) {
    return '';
  }
  try {
    // PowerShell writes UTF-16.
    return ensureString(readFileSync('.env'));
  } catch (cause) {
    throw SetupError.because("The file .env can't be read", cause);
  }
}

/** The process's variables, over those of a `.env` file in the current folder. */
export function readEnvironment(): NodeJS.ProcessEnv {
  // Node 20's own parser loses the setting after a line that holds only spaces.
  return { ...parse(readEnvFile()), ...process.env };
}
