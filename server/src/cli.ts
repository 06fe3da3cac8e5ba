#!/usr/bin/env node
import { program } from 'commander';
import { description, version } from '../../package.json';
import { readEnvironment } from './commands/environment';
import { readSettings, type Settings } from './settings';
import { SetupError } from './setupError';

const settingsHelp = `
Settings come from environment variables, or a .env file in the current folder:
  PORT, BIND_ADDRESS   where it listens (4280 on 127.0.0.1)
  DATA_DIR             its database and files (./deskhand-data)
  SMTP_URL, MAIL_FROM  the outgoing mail server, and the sender
  PUBLIC_URL           the address that phones and website visitors use
  AGENCY_CREATORS      who may create an agency: addresses, @domains or *
docs/settings.md lists them all.`;

const loadSettings = (): Settings => readSettings(readEnvironment());

// Whatever Deskhand writes holds people's data, so only its own user may read it.
process.umask(0o077);

program
  .name('deskhand')
  .description(description)
  .version(version)
  .addHelpText('after', settingsHelp);
program
  .command('serve')
  .description('run the server, as "deskhand" alone does')
  .action(async () => (await import('./commands/serve')).serve(loadSettings()));
program
  .command('doctor')
  .description('check the settings, database, files, ports and mail')
  .action(async () =>
    (await import('./commands/doctor')).runDoctor(loadSettings()),
  );
program
  .command('backup <file>')
  .description('save the database and files in one archive, even while serving')
  .action(async (file: string) =>
    (await import('./commands/backup')).runBackup(loadSettings(), file),
  );
program
  .command('restore <file>')
  .description('fill a new database and file store from an archive')
  .option('--check', 'only check that the archive is intact')
  .action(async (file: string, { check }: { check?: boolean }) => {
    const { runRestoreCheck, runRestore } = await import('./commands/restore');
    await (check ? runRestoreCheck(file) : runRestore(loadSettings(), file));
  });

try {
  const words = process.argv.slice(2);
  await program.parseAsync(words.length > 0 ? words : ['serve'], {
    from: 'user',
  });
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
