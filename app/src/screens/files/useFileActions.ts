import type { FileRef } from '@deskhand/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemOf, readAnswer } from '../../api/answers';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useAppSelector } from '../../hooks';
import { selectOnline } from '../../redux/selectors';
import {
  DownloadRefusedError,
  openFile,
  shareFile,
} from '../../services/files/fileTransfer';
import type { HandOverFile } from '../../services/platformTypes';

type FileAction = (
  file: Pick<FileRef, 'id' | 'name' | 'mime'>,
) => Promise<void>;

type FileActions = {
  open: FileAction;
  share: FileAction;
  /** The file that is on its way. */
  downloadingId: string | undefined;
};

/** Hands a stored file to the device's viewer or share sheet. A failure shows as a toast. */
export function useFileActions(): FileActions {
  const { t } = useTranslation();
  const { api } = useSyncEngine();
  const { showToast } = useToast();
  const online = useAppSelector(selectOnline);
  const [downloadingId, setDownloadingId] = useState<string>();

  const reasonFor = (error: unknown): string =>
    error instanceof DownloadRefusedError
      ? problemOf(readAnswer(error)).message
      : t(online ? 'files.openHelp' : 'common.needsConnection');

  const through =
    (handOver: HandOverFile): FileAction =>
    async ({ id, name, mime }) => {
      const target = api.target('downloadFile', { params: { id } });
      setDownloadingId(id);
      await handOver({ ...target, name, mime }).catch((error: unknown) =>
        showToast({
          tone: 'error',
          message: t('files.openFailed'),
          detail: reasonFor(error),
        }),
      );
      setDownloadingId(undefined);
    };

  return { open: through(openFile), share: through(shareFile), downloadingId };
}
