import { fullName, type PageQuery } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { WriteTx } from '../../db/writeTx';
import type { Result } from '../../http/handlers';
import { getFile, type FileRow } from '../files/service';
import { getEmail } from './threads';

/** Puts a file on the waiting list, unless it is there already or somebody was quicker to save it. */
export async function addNewResume(
  tx: WriteTx,
  file: FileRow,
  emailId: string | null,
): Promise<void> {
  if (file.candidateId || (await tx.find('newResumes', file.id))) {
    return;
  }
  const { resume } = (await tx.find('fileTexts', file.id)) ?? {};
  const name = fullName({
    firstName: resume?.firstName ?? '',
    lastName: resume?.lastName ?? '',
  });
  await tx.insert('newResumes', {
    id: file.id,
    name: name || file.name,
    emailId,
    createdAt: file.createdAt,
  });
}

/** Dismissing what a teammate has just dealt with is no error. */
export async function dismissNewResume(
  tx: WriteTx,
  fileId: string,
): Promise<Result<'dismissNewResume'>> {
  await tx.remove('newResumes', (await getFile(tx, fileId)).id);
  return {};
}

export async function restoreNewResume(
  tx: WriteTx,
  fileId: string,
  emailId: string | null | undefined,
): Promise<Result<'restoreNewResume'>> {
  const email = emailId ? await getEmail(tx, emailId) : undefined;
  await addNewResume(tx, await getFile(tx, fileId), email?.id ?? null);
  return {};
}

async function countNewResumes(db: AgencyDb): Promise<number> {
  const { total } = await db
    .selectFrom('newResumes')
    .select(eb => eb.fn.countAll().as('total'))
    .executeTakeFirstOrThrow();
  return Number(total);
}

export async function listNewResumes(
  db: AgencyDb,
  query: PageQuery,
): Promise<Result<'listNewResumes'>> {
  const all = db.selectFrom('newResumes').selectAll();
  return {
    ...(await readPage(all, 'createdAt', 'asc', query)),
    total: await countNewResumes(db),
  };
}
