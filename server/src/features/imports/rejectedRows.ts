import { setImmediate as nextTurn } from 'node:timers/promises';
import { daysToRestore } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { ImportRow } from '../../db/tables/imports';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import type { Download } from '../../http/handlers';
import { fold } from '../../resumes/text';
import { csvMime, csvStream } from '../../sheets/csv';
import { rejectionHeadings } from '../../sheets/exportColumns';
import type { Reachable } from '../records/addresses';

type Rejection = Pick<Rows['rejectedRows'], 'number' | 'reason' | 'cells'>;

const pageSize = 500;
/** The end of a number, which is the same with or without a country prefix. */
const phoneTail = 8;

/** Words between single spaces, with each number run together. */
const gistOf = (text: string): string =>
  ` ${fold(text)} `
    .replace(/(?<=\d)[ ().-]{1,3}(?=\d)/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');

export async function rejectRow(
  tx: WriteTx,
  importId: string,
  { number, reason, cells }: Rejection,
): Promise<'rejected'> {
  const gist = gistOf(cells.join());
  await tx.insert('rejectedRows', { importId, number, reason, cells, gist });
  return 'rejected';
}

export function listRejectedRows(
  db: AgencyDb,
  importId: string,
  after = 0,
): Promise<Rows['rejectedRows'][]> {
  return db
    .selectFrom('rejectedRows')
    .selectAll()
    .where('importId', '=', importId)
    .where('number', '>', after)
    .orderBy('number')
    .limit(pageSize)
    .execute();
}

export async function downloadRejectedRows(
  db: AgencyDb,
  { id, headings, rejected }: ImportRow,
): Promise<Download> {
  let page = await listRejectedRows(db, id);
  if (rejected > 0 && page.length === 0) {
    throw notFound(
      `These rows are no longer kept. They go after ${daysToRestore} days, or when their person is erased.`,
    );
  }
  async function* pages(): AsyncGenerator<string[][]> {
    while (page.length > 0) {
      yield page.map(({ number, reason, cells }) => [
        ...headings.map((_, column) => cells[column] ?? ''),
        String(number),
        reason,
      ]);
      await nextTurn();
      page = await listRejectedRows(db, id, page.at(-1)?.number);
    }
  }
  return {
    name: 'rejected-rows.csv',
    mime: csvMime,
    content: csvStream([...headings, ...rejectionHeadings], pages()),
  };
}

/** Removes every row that holds the person's name, or one of their emails or phones. */
export async function purgeRejectedRows(
  tx: WriteTx,
  person: Reachable & { firstName: string; lastName: string },
): Promise<void> {
  const {
    firstName,
    lastName,
    email,
    phone,
    otherEmails = [],
    otherPhones = [],
  } = person;
  const signs = [
    [gistOf(firstName), gistOf(lastName)],
    ...[email ?? '', ...otherEmails].map(address => [gistOf(address)]),
    ...[phone ?? '', ...otherPhones]
      .map(number => number.replace(/\D/g, '').slice(-phoneTail))
      .flatMap(tail => (tail.length === phoneTail ? [[tail]] : [])),
  ].filter(parts => parts.join('').trim());
  const rows = await tx
    .selectFrom('rejectedRows')
    .select('id')
    .where(eb =>
      eb.or(
        signs.map(parts =>
          eb.and(parts.map(part => eb('gist', 'like', `%${part}%`))),
        ),
      ),
    )
    .execute();
  for (const { id } of rows) {
    await tx.remove('rejectedRows', id);
  }
}
