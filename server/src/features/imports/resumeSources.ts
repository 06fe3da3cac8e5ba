import { isUnreadableDocument, maxResumeBytes } from '@deskhand/core';
import type { StoredFile } from '../files/service';

/** By its content alone, a ZIP of Word files can pass for a broken Word file. */
export function isZip({ mime, name, unreadable }: StoredFile): boolean {
  return mime === 'application/zip' || (unreadable && /\.zip$/i.test(name));
}

export function couldBeResume(file: StoredFile): boolean {
  return (
    !isZip(file) &&
    file.size <= maxResumeBytes &&
    (!file.unreadable || isUnreadableDocument(file))
  );
}
