import { ApiError, type Page, type PageQuery } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { MemberRow } from '../../db/tables/accounts';
import type { ImportRow } from '../../db/tables/imports';
import { notFound } from '../../errors';

export async function getImport(db: AgencyDb, id: string): Promise<ImportRow> {
  const found = await db.find('imports', id);
  if (!found) {
    throw notFound('This import has expired. Choose the file again.');
  }
  return found;
}

export async function getImportFor(
  db: AgencyDb,
  member: MemberRow,
  id: string,
): Promise<ImportRow> {
  const found = await getImport(db, id);
  if (found.memberId !== member.id && member.role !== 'manager') {
    throw new ApiError(403, {
      code: 'not_author',
      message: 'Only a manager or whoever started an import can open it.',
    });
  }
  return found;
}

export function listImports(
  db: AgencyDb,
  member: MemberRow,
  page: PageQuery,
): Promise<Page<ImportRow>> {
  const started = db
    .selectFrom('imports')
    .selectAll()
    .where('status', '!=', 'draft');
  const shown =
    member.role === 'manager'
      ? started
      : started.where('memberId', '=', member.id);
  return readPage(shown, 'createdAt', 'desc', page);
}
