import { unzipSync, type Unzipped } from 'fflate';
import { detectResumeFormat } from '../../resumes/formats/detectResumeFormat';
import { sanitizeFileName } from './headers';
import { limits } from './limits';
import type { MailedFile } from './types';

/** macOS adds a metadata entry of the same extension under __MACOSX for each file. */
function isDocumentPath(path: string): boolean {
  return /\.(?:pdf|docx?)$/i.test(path) && !path.startsWith('__MACOSX/');
}

/**
 * Extracts the PDF and Word documents from the ZIP archives among `files`.
 * `complete` is false if entries were skipped to stay within `limits.unzippedBytes`.
 */
export async function extractZippedDocuments(
  files: MailedFile[],
): Promise<{ files: MailedFile[]; complete: boolean }> {
  let totalBytes = 0;

  function unzipDocuments(archive: Uint8Array): Unzipped {
    try {
      return unzipSync(archive, {
        filter({ name, size, originalSize }) {
          if (!isDocumentPath(name)) {
            return false;
          }
          totalBytes += Math.max(size, originalSize);
          return totalBytes <= limits.unzippedBytes;
        },
      });
    } catch {
      // A corrupt or encrypted archive remains an ordinary attachment.
      return {};
    }
  }

  const documents: MailedFile[] = [];
  // The name decides, because DOCX and XLSX files have the ZIP signature too.
  for (const archive of files.filter(({ name }) => /\.zip$/i.test(name))) {
    for (const [path, bytes] of Object.entries(unzipDocuments(archive.bytes))) {
      // fflate returns an encrypted, uncompressed entry as ciphertext.
      if (detectResumeFormat(bytes)) {
        documents.push({
          name: sanitizeFileName(path),
          bytes,
          authors: archive.authors,
        });
      }
    }
  }
  return { files: documents, complete: totalBytes <= limits.unzippedBytes };
}
