import { setTimeout as delay } from 'node:timers/promises';
import type { AnswerOf, Import, SheetChoices, SheetType } from '@deskhand/core';
import type { User } from './accounts';

export async function draftImport(
  user: User,
  sheet: string | Uint8Array,
  type: SheetType = 'candidates',
): Promise<AnswerOf<'createImport'>> {
  const file = await user.upload('uploadFile', 'list.csv', Buffer.from(sheet));
  return user.call('createImport', { body: { fileId: file.id, type } });
}

export async function waitForImport(
  user: User,
  { id }: { id: string },
): Promise<Import> {
  const run = await user.call('getImport', { params: { id } });
  return run.status === 'running' || run.status === 'undoing'
    ? delay(50).then(() => waitForImport(user, run))
    : run;
}

export async function importSheet(
  user: User,
  sheet: string | Uint8Array,
  { type, ...body }: Partial<SheetChoices> & { type?: SheetType } = {},
): Promise<Import> {
  const { id } = await draftImport(user, sheet, type);
  return waitForImport(
    user,
    await user.call('runImport', { params: { id }, body }),
  );
}

export async function importResumes(
  user: User,
  files: Record<string, Uint8Array>,
): Promise<Import> {
  const fileIds = [];
  for (const [name, bytes] of Object.entries(files)) {
    fileIds.push(
      (await user.upload('uploadFile', name, Buffer.from(bytes))).id,
    );
  }
  return waitForImport(
    user,
    await user.call('importResumes', { body: { fileIds } }),
  );
}
