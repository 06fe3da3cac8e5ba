import {
  getCompanyKey,
  type SheetPreview,
  type SheetType,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { ImportRow } from '../../db/tables/imports';
import type { AcceptedRow, ReadRow, RowFields } from '../../sheets/types';
import type { TaskContext } from '../../tasks/task';
import { findSamePerson, isSamePerson, readClientIds } from './matching';
import { withSheet, type Sheet } from './sheet';

const checkedRows = 5_000;
const shownOfEach = 20;
const shownProblems = 100;

export const blankPreview = (): SheetPreview => ({
  sheet: 0,
  sheetNames: [],
  columns: [],
  mapping: [],
  duplicates: 'fill',
  forecast: { rows: 0, checked: 0, new: 0, duplicate: 0, rejected: 0 },
  preview: [],
  problems: [],
});

/** Tells whether a row repeats a record, or a row that it was given before. */
async function createDuplicateCheck(
  db: AgencyDb,
  type: SheetType,
): Promise<(row: AcceptedRow) => Promise<boolean>> {
  if (type === 'clients') {
    const seenKeys = new Set((await readClientIds(db)).keys());
    return async ({ name }) => {
      const key = getCompanyKey(name);
      const isDuplicate = seenKeys.has(key);
      seenKeys.add(key);
      return isDuplicate;
    };
  }
  const earlier = new Map<string, RowFields>();
  return async row => {
    const isRepeat = row.addresses.some(address => {
      const other = earlier.get(address);
      return other && isSamePerson(address, other, row.fields);
    });
    row.addresses.forEach(address => earlier.set(address, row.fields));
    return isRepeat || !!(await findSamePerson(db, type, row));
  };
}

function problemsOf(read: ReadRow): SheetPreview['problems'] {
  const rejected = 'reason' in read;
  const messages = rejected ? [read.reason] : read.warnings;
  return messages.map(message => ({
    row: read.number,
    name: read.name,
    message,
    rejected,
  }));
}

function summarise(
  { number, name, fields }: AcceptedRow,
  duplicate: boolean,
): SheetPreview['preview'][number] {
  const {
    title,
    company,
    location,
    industry,
    website,
    email = null,
    phone = null,
  } = fields;
  const details = [title, company, location, industry, website].flatMap(
    detail => (detail && detail !== name ? detail : []),
  );
  return { row: number, name, details, email, phone, duplicate };
}

async function foresee(
  db: AgencyDb,
  { type, outline, pages }: Sheet,
): Promise<SheetPreview> {
  const result = { ...blankPreview(), ...outline };
  const { forecast, preview, problems } = result;
  const isDuplicate = await createDuplicateCheck(db, type);
  forecast.rows = outline.rowCount;
  for await (const rows of pages(0, Math.min(outline.rowCount, checkedRows))) {
    forecast.checked += rows.length;
    problems.push(
      ...rows.flatMap(problemsOf).slice(0, shownProblems - problems.length),
    );
    for (const row of rows) {
      if ('reason' in row) {
        forecast.rejected += 1;
        continue;
      }
      const duplicate = await isDuplicate(row);
      const outcome = duplicate ? 'duplicate' : 'new';
      forecast[outcome] += 1;
      if (forecast[outcome] <= shownOfEach) {
        preview.push(summarise(row, duplicate));
      }
    }
  }
  return result;
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** One at a time, since each holds a whole sheet in memory. */
export async function previewSheet(
  context: Pick<TaskContext, 'db' | 'services'>,
  draft: ImportRow,
): Promise<SheetPreview> {
  const preview = lastInLine.then(() =>
    withSheet(context, draft, sheet => foresee(context.db, sheet)),
  );
  lastInLine = preview.catch(() => undefined);
  return { ...(await preview), ...draft.choices };
}
