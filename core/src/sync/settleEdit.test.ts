import fc from 'fast-check';
import { expect, test } from 'vitest';
import { settleEdit } from './settleEdit';

const patch = fc.record(
  { title: fc.string(), skills: fc.array(fc.string()) },
  { requiredKeys: [] },
);

test('in whatever order edits arrive, each field ends as its latest edit left it', () => {
  const arrivals = fc.uniqueArray(fc.record({ madeAt: fc.nat(), patch }), {
    selector: edit => edit.madeAt,
  });
  fc.assert(
    fc.property(arrivals, edits => {
      let row = { title: '', skills: [], stamps: {} };
      for (const [index, edit] of edits.entries()) {
        const { changes, stamps } = settleEdit(row, edit.patch, {
          at: new Date(edit.madeAt).toISOString(),
          source: `phone ${index}`,
        });
        row = { ...row, ...changes, stamps };
      }
      const inOrderMade = [...edits]
        .sort((a, b) => a.madeAt - b.madeAt)
        .map(edit => edit.patch);
      expect(row).toMatchObject(
        Object.assign({ title: '', skills: [] }, ...inOrderMade),
      );
    }),
    { seed: 1 },
  );
});
