// The reader's child processes enforce the time and memory limits in limits.ts.
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { createResumeReader } from './resumeReader';
import { flowingLayouts } from './testing/flowingLayouts';
import { people } from './testing/people';
import { writeDocx } from './testing/writeDocx';

const reader = createResumeReader();
afterAll(() => reader.close());

const fuzzOptions = { seed: 5, numRuns: 60 };

/** Generates copies of `items` with up to 12 elements overwritten by values of `replacement`. */
function createMutations(items, replacement) {
  const edit = fc.tuple(fc.nat(items.length - 1), replacement);
  return fc.array(edit, { minLength: 1, maxLength: 12 }).map(edits => {
    const mutated = [...items];
    for (const [index, value] of edits) {
      mutated[index] = value;
    }
    return mutated;
  });
}

async function expectReadResult(bytes) {
  const { status } = await reader.read(bytes, { country: 'GB' });
  expect(['read', 'unreadable']).toContain(status);
}

test('a DOC file with corrupt bytes never makes the reader throw', async () => {
  const original = readFileSync(
    new URL('./testing/word97.doc', import.meta.url),
  );
  await fc.assert(
    fc.asyncProperty(createMutations(original, fc.nat(255)), bytes =>
      expectReadResult(Uint8Array.from(bytes)),
    ),
    fuzzOptions,
  );
});

test('a valid DOCX archive with corrupt XML never makes the reader throw', async () => {
  const entries = unzipSync(await writeDocx(flowingLayouts.classic(people[0])));
  const tokens = strFromU8(entries['word/document.xml']).match(
    /<[^>]*>|[^<]+/g,
  );
  const replacement = fc.oneof(
    fc.constantFrom(...tokens),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '<w:sz w:val="1e308"/>',
      '<w:gridSpan w:val="2147483647"/>',
      '<w:tbl><w:tr><w:tc>'.repeat(3_000) +
        '</w:tc></w:tr></w:tbl>'.repeat(3_000),
      'a'.repeat(300_000),
    ),
  );
  await fc.assert(
    fc.asyncProperty(createMutations(tokens, replacement), mutated =>
      expectReadResult(
        zipSync(
          { ...entries, 'word/document.xml': strToU8(mutated.join('')) },
          { level: 0 },
        ),
      ),
    ),
    fuzzOptions,
  );
});
