import { Option, program } from 'commander';
import { startPostgres } from '../support';
import { runCrashTest } from './runCrashTest';

const databases = ['sqlite', 'postgres'];

const options = program
  .option('--kills <count>', 'number of SIGKILLs per database', Number, 200)
  .addOption(
    new Option('--database <name>', 'test one database only').choices(
      databases,
    ),
  )
  .parse()
  .opts<{ kills: number; database?: string }>();

for (const name of options.database ? [options.database] : databases) {
  const postgres =
    name === 'postgres' ? await startPostgres({ durable: true }) : undefined;
  try {
    const result = await runCrashTest({
      killCount: options.kills,
      databaseUrl: await postgres?.createDatabase(),
      onKill: () => process.stdout.write('.'),
    });
    console.log(
      `\n${name}: all invariants held across ${options.kills} kills.`,
      result,
    );
  } finally {
    await postgres?.stop();
  }
}
