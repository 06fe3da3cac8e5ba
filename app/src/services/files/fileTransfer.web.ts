import axios from 'axios';
import type {
  ClearDownloads,
  HandOverFile,
  UploadFile,
} from '../platformTypes';
import { DownloadRefusedError, parseBody } from './answers';
import { safeFileName } from './safeFileName';
import { withStallGuard } from './stallGuard';

export { DownloadRefusedError };

// Safari reads the blob only after the user has allowed the download.
const blobLifetimeMs = 60_000;

export const uploadFile: UploadFile<File> = async upload => {
  const { url, headers, file, onProgress } = upload;
  const form = new FormData();
  form.append('file', file.handle, safeFileName(file.name));
  const response = await withStallGuard(
    ({ signal, noteProgress }) =>
      axios.post<unknown>(url, form, {
        headers,
        signal,
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => {
          noteProgress();
          onProgress?.(progress);
        },
      }),
    upload.signal,
  );
  return { status: response.status, body: response.data };
};

function saveToDisk(content: Blob, name: string): void {
  // A blob address has our origin. Without its own type, a mailed HTML or SVG
  // file cannot run there.
  const address = URL.createObjectURL(
    content.slice(0, content.size, 'application/octet-stream'),
  );
  const link = document.createElement('a');
  link.href = address;
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(address), blobLifetimeMs);
}

export const openFile: HandOverFile = async ({ url, headers, name }) => {
  const { status, data } = await withStallGuard(({ signal, noteProgress }) =>
    axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: noteProgress,
    }),
  );
  if (status !== 200) {
    throw new DownloadRefusedError(status, parseBody(await data.text()));
  }
  saveToDisk(data, name);
};

export const shareFile: HandOverFile = openFile;

/** What a browser has saved is the user's own, and out of the app's reach. */
export const clearDownloads: ClearDownloads = async () => {};
