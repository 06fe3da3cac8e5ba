#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { program } from 'commander';
import { description, version } from '../../package.json';
import { serve } from './commands/serve';
import { readSettings, SetupError } from './settings';

// TextDecoder drops the byte order mark that Windows editors put before the first name.
const envFile = existsSync('.env')
  ? new TextDecoder().decode(readFileSync('.env'))
  : '';
const environment = { ...parseEnv(envFile), ...process.env };

// Whatever Deskhand writes holds people's data, so only its own user may read it.
process.umask(0o077);

program.name('deskhand').description(description).version(version);
program
  .command('serve', { isDefault: true })
  .description('run the server')
  .action(() => serve(readSettings(environment)));

try {
  await program.parseAsync();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
