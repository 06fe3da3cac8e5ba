import type { FileRef } from '@deskhand/core';
import { UnreachableError } from '../../api/answers';
import type { PickedFile } from '../../services/filePicker';
import { uploadFile } from '../../services/fileTransfer';
import type { Desk } from '../../services/sync/desk';

type Options = { onProgress?(fraction: number): void; signal?: AbortSignal };

/** Uploads a picked file. It fails in the same ways as any other call to the server. */
export async function sendFile(
  { api, receive }: Desk,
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
