import { readFileSync, statSync } from 'node:fs';
import { parse } from 'dotenv';
import { SetupError } from '../settings';

function readEnvFile(): string {
  if (!statSync('.env', { throwIfNoEntry: false })?.isFile()) {
    return '';
  }
  try {
    const bytes = readFileSync('.env');
    // Windows editors start with a byte order mark, and PowerShell writes UTF-16.
    return new TextDecoder(bytes[0] === 0xff ? 'utf-16' : 'utf-8').decode(
      bytes,
    );
  } catch (cause) {
    throw SetupError.because("The file .env can't be read", cause);
  }
}

/** The process's variables, over those of a `.env` file in the current folder. */
export function readEnvironment(): NodeJS.ProcessEnv {
  // Node 20's own parser loses the setting after a line that holds only spaces.
  return { ...parse(readEnvFile()), ...process.env };
}
