import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { withReader } from './readerProcess';

const dataDir = process.env.DESKHAND_TEST_DATA;
const read = name => readFileSync(join(dataDir, 'sheets', name));
const labels = dataDir ? JSON.parse(read('labels.json')) : {};

describe.skipIf(!dataDir)('labelled sheets', () => {
  test.each(Object.entries(labels))(
    '%s matches its labels',
    async (name, label) => {
      const rows = await withReader('sheet', async call => {
        await call('open', read(name), {
          type: 'candidates',
          country: 'GB',
          team: [],
        });
        return call('read', 0, 1_000);
      });
      const blank = { lastName: '', title: '', location: '', skills: [] };

      expect(
        rows.flatMap(row => (row.fields ? { ...blank, ...row.fields } : [])),
      ).toMatchObject(
        label.people.map(({ email, phone, phoneWithZero: _, ...rest }) => ({
          ...rest,
          email: email || null,
          phone: phone
            ? expect.stringMatching(`${phone.replace(/^0/, '')}$`)
            : null,
        })),
      );
      expect(rows.filter(row => row.reason)).toHaveLength(label.rejectedRows);
    },
  );
});
