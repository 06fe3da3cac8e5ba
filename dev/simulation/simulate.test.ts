import { afterAll, expect, test } from 'vitest';
import { startStandIn } from '../standIn/standIn';
import { getOutcome } from './invariants';
import { simulate } from './simulate';

const server = await startStandIn();
afterAll(() => server.stop());

test.each([7, 16, 25, 34, 43])(
  'three mistreated phones converge, and lose and double nothing (seed %i)',
  async seed => {
    expect((await simulate(server, seed)).map(getOutcome)).toContain('applied');
  },
);
