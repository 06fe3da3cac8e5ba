import { parseArgs } from 'node:util';
import { startStandIn } from '../standIn/standIn';
import { getOutcome } from './invariants';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1000' },
    from: { type: 'string', default: '1' },
  },
});

const server = await startStandIn();
const tally = {
  passed: 0,
  failed: 0,
  applied: 0,
  overwritten: 0,
  refused: 0,
  lost: 0,
};
for (let run = 0; run < Number(values.seeds); run += 1) {
  const seed = Number(values.from) + run;
  try {
    (await simulate(server, seed)).forEach(
      action => (tally[getOutcome(action)] += 1),
    );
    tally.passed += 1;
    process.stdout.write('.');
  } catch (error) {
    tally.failed += 1;
    console.error(`\nSeed ${seed} failed:`, error);
  }
}
await server.stop();
console.log(`\n${tally.passed} seeds passed and ${tally.failed} failed.`);
console.log(
  `Saved changes: ${tally.applied} applied, ${tally.overwritten} shown as overwritten, ${tally.refused} shown as refused or waiting behind a refusal.`,
);
process.exitCode = tally.failed > 0 ? 1 : 0;
