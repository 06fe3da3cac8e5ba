import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  blankDocument,
  matchTier,
  parseQuery,
  SEARCH_TIERS,
  tokenizeDocument,
  toSearchDocument,
} from '@deskhand/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AgencyDb } from '../../db/agencyDb';
import { touchDocument, writeDocument } from '../../db/search/indexWriter';
import { rankMatches } from '../../db/search/ranking';
import { write } from '../../db/write';
import { addCandidate, foundAgency, serverForFile } from '../../testing';

const server = await serverForFile();

// prettier-ignore
const word = fc.constantFrom(
  'ruby', 'Rubylyn', 'ru', 'r', 'R&D', 'c', 'C++', 'c#', '.NET', 'net', 'vb', 'front', 'end', 'Frontend', "D'Souza", 'dsou',
  'Weiß', 'weiss', 'and', 'or', 'किरण', '王', '🙂', '_nruby', '__', '%40', '=', '496', '0555', '4960555',
);
const gap = fc.constantFrom(' ', ' ', ' ', '-', '.', '/', ' & ', '\n', '');
const text = maxLength =>
  fc
    .array(fc.tuple(word, gap), { maxLength })
    .map(parts => parts.flat().join(''));
const address = fc.constantFrom(
  'ruby@end.net',
  "d'souza_c+r@front.test",
  'r%40@王.test',
  'front.end@end.test',
);
const phone = fc.constantFrom('+441614960555', '+12025550496', 'ext 0555');

const document = fc.record({
  name: text(3),
  title: text(4),
  skills: fc.array(text(2), { maxLength: 3 }),
  tags: fc.array(text(2), { maxLength: 1 }),
  location: text(1),
  company: text(2),
  emails: fc.array(address, { maxLength: 2 }),
  phones: fc.array(phone, { maxLength: 2 }),
  longText: text(12),
});

// prettier-ignore
const noise = fc.constantFrom(
  ' ', ' ', ' AND ', ' OR ', ' OR ', ', ', ' NOT ', ' -', '*', '* ', '"', '-', '|', '&', ':', '^', '\0', ' NEAR ', '@end.', 'ruby@', 'r%4',
  ' title:', ' name:', ' tag:', ' skills:', ' email:', ' phone:', ' company:', ' location:',
);
const { typed } = fc.letrec(tie => ({
  typed: fc
    .array(fc.tuple(noise, tie('operand')), { maxLength: 4 })
    .map(parts => parts.flat().join('')),
  operand: fc.oneof(
    { maxDepth: 3 },
    word,
    word,
    word,
    word,
    address,
    tie('typed').map(inner => `(${inner})`),
  ),
}));

/** Indexes documents in a new agency, and gives a check of the index against the matcher. */
async function indexed(documents) {
  const { agency } = await foundAgency(server);
  const entries = documents.map((fields, index) => ({
    id: String(index),
    fields,
    tokenized: tokenizeDocument(fields),
    atMs: Date.UTC(2100, 0) + ((index * 7919) % 101),
  }));
  const db = await write(
    server.backend,
    { agencyId: agency.id, memberId: null },
    async tx => {
      for (const { id, fields, atMs } of entries) {
        await writeDocument(tx, { type: 'candidate', id }, fields, 'owner');
        await touchDocument(
          tx,
          { type: 'candidate', id },
          new Date(atMs).toISOString(),
        );
      }
      return new AgencyDb(server.backend.database, tx.agency);
    },
  );
  entries.reverse().sort((a, b) => b.atMs - a.atMs);

  return async (query, limit) => {
    const tiers = entries.map(
      ({ id, tokenized }) => `${matchTier(query, tokenized)} ${id}`,
    );
    const expected = SEARCH_TIERS.flatMap(tier =>
      tiers.filter(entry => entry.startsWith(tier)),
    );
    const found = [];
    let page;
    do {
      page = await rankMatches(db, query, { limit, after: found.at(-1) });
      expect(page.total).toBe(expected.length);
      found.push(...page.hits);
    } while (page.hits.length === limit);
    expect(found.map(({ tier, id }) => `${tier} ${id}`)).toEqual(expected);
  };
}

describe('the index and the matcher', async () => {
  const expectAgreement = await indexed(
    fc.sample(document, { seed: 8, numRuns: 120 }),
  );

  test('find the same records in the same tiers and order', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(typed, typed, text(3)), async q => {
        const { query } = parseQuery(q);
        fc.pre(query !== undefined);
        await expectAgreement(query, 40);
      }),
      { seed: 8, numRuns: 1000 },
    );
  });

  test.each([
    `${'NOT '.repeat(63)}ruby`,
    `${'('.repeat(126)}ruby${')'.repeat(126)}`,
    `${'-('.repeat(63)}ruby${')c'.repeat(63)}`,
    `${'r|c('.repeat(50)}ruby${')'.repeat(50)}`,
    `${'-(r|'.repeat(50)}ruby${')'.repeat(50)}`,
    `${'r -('.repeat(50)}ruby${')'.repeat(50)}`,
    '-r|'.repeat(85),
    'r '.repeat(128),
  ])('agree on the deepest and longest queries (%#)', q =>
    expectAgreement(parseQuery(q).query, 200),
  );

  test('agree page by page over thousands of matches', async () => {
    const kinds = [
      { skills: ['Ruby'] },
      { longText: 'Ruby' },
      { name: 'Rubylyn' },
    ];
    const expectLargeAgreement = await indexed(
      Array.from({ length: 4800 }, (_, index) => ({
        ...blankDocument,
        ...kinds[index % 3],
      })),
    );
    for (const q of ['ruby', 'NOT ruby', '']) {
      await expectLargeAgreement(parseQuery(q).query, 200);
    }
  });
});

const testData = process.env.DESKHAND_TEST_DATA;

test.skipIf(!testData)(
  'the server and the matcher get every worked case right',
  async () => {
    const { candidates, cases } = JSON.parse(
      readFileSync(join(testData, 'search-cases.json'), 'utf8'),
    );
    const maya = await foundAgency(server);
    const records = [];
    for (const { key, ...fields } of candidates) {
      records.push({ key, ...(await addCandidate(maya, fields)) });
    }
    const keysWhere = isFound =>
      records
        .filter(isFound)
        .map(({ key }) => key)
        .sort();

    for (const { q, error, expect: keys } of cases) {
      const { status, body } = await maya.attempt('search', {
        query: { q, limit: 200 },
      });
      const { query, problem } = parseQuery(q);
      if (error) {
        expect([status, body.error.message, problem]).toEqual([
          422,
          error,
          error,
        ]);
      } else {
        expect(
          keysWhere(({ id }) => body.items.some(row => row.id === id)),
          q,
        ).toEqual(keys.sort());
        expect(
          keysWhere(record =>
            matchTier(query, tokenizeDocument(toSearchDocument(record))),
          ),
          q,
        ).toEqual(keys);
      }
    }
  },
);
