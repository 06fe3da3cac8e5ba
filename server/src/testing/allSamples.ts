import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import type { RouteSamples } from './samples';

export const samples: RouteSamples = {};

for (const fileName of readdirSync(
  new URL('./routeSamples', import.meta.url),
)) {
  const sampleModule = await import(
    `./routeSamples/${basename(fileName, '.ts')}.ts`
  );
  Object.assign(samples, sampleModule.samples);
}
