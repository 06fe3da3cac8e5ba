import { importLimits, type Import } from '@deskhand/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useServerAction } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { pickFiles, type PickedFile } from '../../services/files/filePicker';
import { sendFile } from '../files/sendFile';

export type Upload = {
  file: PickedFile;
  position: number;
  count: number;
  progress: number;
};

type ImportPicker = {
  pick(type: Import['type']): void;
  upload: Upload | undefined;
  cancel(): void;
};

/** Asks for files, uploads them one after another, and opens the import's next step. */
export function usePickImport(): ImportPicker {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const { open } = useScreens();
  const { showToast } = useToast();
  const { run } = useServerAction();
  const [upload, setUpload] = useState<Upload>();
  const sending = useRef<AbortController>(undefined);
  useEffect(() => () => sending.current?.abort(), []);

  /** Gives no ids if the user cancels. */
  async function send(files: PickedFile[]): Promise<string[]> {
    const { signal } = (sending.current = new AbortController());
    const count = files.length;
    const ids: string[] = [];
    try {
      for (const [index, file] of files.entries()) {
        const onProgress = (fraction: number): void =>
          setUpload({
            file,
            count,
            position: index + 1,
            progress: (index + fraction) / count,
          });
        onProgress(0);
        ids.push((await sendFile(syncEngine, file, { signal, onProgress })).id);
      }
      return ids;
    } catch (error) {
      if (signal.aborted) {
        return [];
      }
      throw error;
    } finally {
      setUpload(undefined);
    }
  }

  async function pick(type: Import['type']): Promise<void> {
    const files = await pickFiles(
      type === 'resumes'
        ? { kinds: ['resume', 'zip'], multiple: true }
        : { kinds: ['sheet', 'zip'] },
    );
    const tooLarge = files.find(
      file => file.size > importLimits.megabytes * 2 ** 20,
    );
    if (tooLarge) {
      showToast({
        tone: 'error',
        message: t('imports.tooLarge', importLimits),
        detail: tooLarge.name,
      });
      return;
    }
    const fileIds = await send(files);
    const [fileId] = fileIds;
    if (!fileId) {
      return;
    }
    if (type === 'resumes') {
      const { id } = await syncEngine.call('importResumes', {
        body: { fileIds },
      });
      open('Import', { id });
    } else {
      open('SheetReview', { type, fileId, fileName: files[0]?.name });
    }
  }

  return {
    pick: type => run(() => pick(type)),
    upload,
    cancel: () => sending.current?.abort(),
  };
}
