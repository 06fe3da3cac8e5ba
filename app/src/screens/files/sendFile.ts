import type { FileRef } from '@deskhand/core';
import { UnreachableError } from '../../api/answers';
import type { PickedFile } from '../../services/files/filePicker';
import { uploadFile } from '../../services/files/fileTransfer';
import type { SyncEngine } from '../../services/sync/syncEngine';

type Options = { onProgress?(fraction: number): void; signal?: AbortSignal };

/** Uploads a picked file. It fails in the same ways as any other call to the server. */
export async function sendFile(
  { api, receive }: SyncEngine,
  file: PickedFile,
  options?: Options,
): Promise<FileRef> {
  const target = api.target('uploadFile', {});
  const answer = await uploadFile({ ...target, file, ...options }).catch(() => {
    throw new UnreachableError();
  });
  const stored = api.accept<'uploadFile'>(answer);
  receive(stored);
  return stored;
}
