import { isUtf8 } from 'node:buffer';

export const resumeMimes = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  doc: 'application/msword',
};

export async function detectMime(bytes: Uint8Array): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type');
  // A damaged archive makes the detector throw.
  const known = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return (
    known?.mime ?? (isUtf8(bytes) ? 'text/plain' : 'application/octet-stream')
  );
}
