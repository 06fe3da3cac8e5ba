import type { RequestOf, RouteName } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useServerAction } from '../../hooks';
import {
  DownloadRefusedError,
  shareFile,
} from '../../services/files/fileTransfer';

type Downloader = {
  busy: boolean;
  download<Name extends RouteName>(
    route: Name,
    request: RequestOf<Name>,
    name: `${string}.${'csv' | 'zip'}`,
  ): Promise<void>;
};

/** Fetches an export and hands it to the share sheet, or to the browser's downloads. */
export function useDownload(): Downloader {
  const { t } = useTranslation();
  const { api } = useSyncEngine();
  const { showToast, hideToast } = useToast();
  const { busy, run } = useServerAction();
  return {
    busy,
    download: (route, request, name) =>
      run(async () => {
        showToast({ tone: 'info', message: t('privacy.exporting') });
        await shareFile({
          ...api.target(route, request),
          name,
          mime: name.endsWith('.zip') ? 'application/zip' : 'text/csv',
        }).catch((error: unknown) => {
          if (error instanceof DownloadRefusedError) {
            api.accept(error);
          }
          throw error;
        });
        hideToast();
      }),
  };
}
