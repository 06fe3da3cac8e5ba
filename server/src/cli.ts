#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { program } from 'commander';
import { description, version } from '../../package.json';
import { serve } from './commands/serve';
import { readSettings, SetupError } from './settings';

if (existsSync('.env')) {
  process.loadEnvFile();
}
// Whatever Deskhand writes holds people's data, so only its own user may read it.
process.umask(0o077);

program.name('deskhand').description(description).version(version);
program
  .command('serve', { isDefault: true })
  .description('run the server')
  .action(() => serve(readSettings(process.env)));

try {
  await program.parseAsync();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
