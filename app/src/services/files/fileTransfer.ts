import { Platform } from 'react-native';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';
import type {
  ClearDownloads,
  HandOverFile,
  RemoteFile,
  UploadFile,
} from '../platformTypes';
import { DownloadRefusedError, parseBody } from './answers';
import { safeFileName } from './safeFileName';
import { withStallGuard } from './stallGuard';

export { DownloadRefusedError };

const downloadsFolder = (): string => `${BlobUtil.fs.dirs.CacheDir}/downloads`;

function cancelOnAbort(
  request: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  signal.addEventListener('abort', () => request.cancel());
  return request;
}

export const uploadFile: UploadFile<string> = async upload => {
  const { url, headers, file, onProgress } = upload;
  const part = {
    name: 'file',
    filename: safeFileName(file.name),
    type: file.mime,
    data: BlobUtil.wrap(file.handle),
  };
  const response = await withStallGuard(({ signal, noteProgress }) => {
    const request = BlobUtil.fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      [part],
    ).uploadProgress((sent, total) => {
      noteProgress();
      if (total > 0) {
        onProgress?.(sent / total);
      }
    });
    return cancelOnAbort(request, signal);
  }, upload.signal);
  return {
    status: response.info().status,
    body: parseBody(await response.text()),
  };
};

async function download({ url, headers, name }: RemoteFile): Promise<string> {
  // A folder each, because many candidates call their resume "CV.pdf".
  const folder = `${downloadsFolder()}/${uuid.v4()}`;
  const path = `${folder}/${safeFileName(name)}`;
  await BlobUtil.fs.mkdir(folder);
  try {
    const response = await withStallGuard(({ signal, noteProgress }) => {
      const request = BlobUtil.config({ path })
        .fetch('GET', url, headers)
        .progress(noteProgress);
      return cancelOnAbort(request, signal);
    });
    const { status } = response.info();
    if (status !== 200) {
      const text = await BlobUtil.fs.readFile(path, 'utf8');
      throw new DownloadRefusedError(status, parseBody(text));
    }
    return path;
  } catch (error) {
    await BlobUtil.fs.unlink(folder);
    throw error;
  }
}

async function openViewer(path: string, mime: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.openDocument(path);
  } else {
    await BlobUtil.android.actionViewIntent(path, mime);
  }
}

async function openShareSheet(path: string, mime: string): Promise<void> {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  await Share.open({
    url: `file://${encodedPath}`,
    type: mime,
    failOnCancel: false,
  });
}

/** Falls back to the share sheet when the device has no viewer for `file.mime`. */
export const openFile: HandOverFile = async file => {
  const path = await download(file);
  await openViewer(path, file.mime).catch(() =>
    openShareSheet(path, file.mime),
  );
};

export const shareFile: HandOverFile = async file =>
  openShareSheet(await download(file), file.mime);

export const clearDownloads: ClearDownloads = async () => {
  if (await BlobUtil.fs.exists(downloadsFolder())) {
    await BlobUtil.fs.unlink(downloadsFolder());
  }
};
