import { isTargetOf, type ColumnTarget, type SheetType } from '@deskhand/core';
import type { ImportRow } from '../../db/tables/imports';
import { conflict, invalid } from '../../errors';
import { withReader } from '../../sheets/readerProcess';
import type { SheetCalls } from '../../sheets/sheet.worker';
import type { ReadRow, SheetOutline } from '../../sheets/types';
import type { TaskContext } from '../../tasks/task';
import { getFile } from '../files/service';

export type Sheet = {
  type: SheetType;
  outline: SheetOutline;
  pages(from: number, to: number): AsyncIterable<ReadRow[]>;
};

const pageSize = 500;

export function refuseForeignTargets(
  type: SheetType,
  mapping: ColumnTarget[] = [],
): void {
  const foreign = mapping.find(target => !isTargetOf(type, target));
  if (foreign) {
    throw invalid('mapping', `There is no field "${foreign}" for ${type}.`);
  }
}

/** Keeps an import's sheet open in a child process while `work` goes through it. */
export async function withSheet<Result>(
  { db, services }: Pick<TaskContext, 'db' | 'services'>,
  { type, fileIds: [fileId = ''], choices }: ImportRow,
  work: (sheet: Sheet) => Promise<Result>,
): Promise<Result> {
  if (type === 'resumes') {
    throw conflict('not_a_sheet', 'An import of resumes has no columns.');
  }
  refuseForeignTargets(type, choices.mapping);
  const { storageKey } = await getFile(db, fileId);
  return withReader<SheetCalls, Result>('sheet', async call => {
    const outline = await call('open', await services.files.read(storageKey), {
      ...choices,
      type,
      country: db.agency.country,
      team: await db.list('members', { status: 'active' }),
    });

    // The child reads the next page while this process deals with the last.
    async function* pages(from: number, to: number): AsyncGenerator<ReadRow[]> {
      let next = call('read', from, pageSize);
      for (let start = from; start < to; start += pageSize) {
        const rows = await next;
        next = call('read', start + pageSize, pageSize);
        next.catch(() => undefined);
        yield rows;
      }
    }
    return work({ type, outline, pages });
  });
}
