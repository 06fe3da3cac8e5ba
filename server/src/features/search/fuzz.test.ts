import { MAX_QUERY_LENGTH } from '@deskhand/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCandidate, createTestDatabase, foundAgency } from '../../testing';
import { newDataDir, serve } from '../../testing/commands';

const heapLimitMegabytes = 160;
const queryTimeoutMs = 20_000;

const term = fc.oneof(
  fc.constantFrom(
    'java',
    'ja*',
    '"a b"',
    'c++',
    'a@example.com',
    '0161 496',
    'NEAR',
    '𠮷',
    ...'"\'\\*:^!<>{}%?\0',
  ),
  fc.string({ unit: 'binary', maxLength: 3 }),
);

const { expression } = fc.letrec(tie => ({
  expression: fc.oneof(
    { maxDepth: 6, depthSize: 'large' },
    term,
    tie('group'),
    tie('pair'),
  ),
  group: fc
    .tuple(
      fc.constantFrom('', '-', 'NOT ', 'title:', 'skills:'),
      tie('expression'),
    )
    .map(([prefix, operand]) => `${prefix}(${operand})`),
  pair: fc
    .tuple(
      tie('expression'),
      fc.constantFrom('', ' ', ' OR ', ' AND ', ' NOT ', ','),
      tie('expression'),
    )
    .map(parts => parts.join('')),
}));

function nestToMaxLength(opening) {
  const depth = Math.floor((MAX_QUERY_LENGTH - 1) / (opening.length + 1));
  return `${opening.repeat(depth)}a${')'.repeat(depth)}`;
}

const worstCases = [
  ...['(', '-(', 'a -(', 'a|-(', 'a|b(', 'title:('].map(nestToMaxLength),
  ...['a* ', 'a|', '-a ', 'a.', 'a-', '-', '1 ', 'ﷺ'].map(unit =>
    ''.padEnd(MAX_QUERY_LENGTH, unit),
  ),
];

test(
  'any query returns 200 or 422 within the time and heap limits',
  { timeout: 180_000 },
  async () => {
    const server = await serve(newDataDir(), {
      DATABASE_URL: await createTestDatabase(),
      NODE_OPTIONS: `--max-old-space-size=${heapLimitMegabytes}`,
    });
    const user = await foundAgency(server);
    await addCandidate(user, { title: 'A B', skills: ['Java', 'C++'] });

    await fc.assert(
      fc.asyncProperty(expression, async q => {
        const { status } = await user.attempt('search', { query: { q } });
        expect([200, 422]).toContain(status);
      }),
      {
        seed: 11,
        numRuns: 400,
        timeout: queryTimeoutMs,
        examples: worstCases.map(query => [query]),
      },
    );
  },
);
