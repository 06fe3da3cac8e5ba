import {
  maxResumeBytes,
  type FileRef,
  type ParsedResume,
} from '@deskhand/core';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../../api/answers';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { pickFiles } from '../../services/files/filePicker';
import { sendFile } from './sendFile';

type Listeners = {
  onStored(file: FileRef): void;
  /** Not called for a file that cannot be read, which stays attached all the same. */
  onParsed(parsed: ParsedResume): void;
};

export type ResumeUpload = {
  /** While a file is on its way. At 1 it has arrived and is being read. */
  transfer: { name: string; sent: number } | undefined;
  problem: string | undefined;
  pick(): Promise<void>;
  /** Stops what is under way, and forgets the last problem. */
  cancel(): void;
};

export function useResumeUpload(listeners: Listeners): ResumeUpload {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const [transfer, setTransfer] = useState<ResumeUpload['transfer']>();
  const [problem, setProblem] = useState<string>();
  const running = useRef<AbortController>(undefined);
  // The user goes on typing during an upload, so its result must meet the newest values.
  const latest = useRef(listeners);
  useLayoutEffect(() => {
    latest.current = listeners;
  });
  useEffect(() => () => running.current?.abort(), []);

  async function pickAndRead(signal: AbortSignal): Promise<string | void> {
    const [picked] = await pickFiles({ kinds: ['resume'] });
    if (!picked) {
      return problem;
    }
    if (picked.size > maxResumeBytes) {
      return t('files.wrongFile');
    }
    const onProgress = (sent: number): void =>
      setTransfer({ name: picked.name, sent });
    setProblem(undefined);
    onProgress(0);
    const file = await sendFile(syncEngine, picked, { onProgress, signal });
    const meantAsResume = !file.unreadable || /\.(pdf|docx?)$/i.test(file.name);
    if (!meantAsResume || file.size > maxResumeBytes) {
      return t('files.wrongFile');
    }
    latest.current.onStored(file);
    const request = { params: { id: file.id } };
    const parsed = await syncEngine.call('parseResume', request, { signal });
    latest.current.onParsed(parsed);
  }

  return {
    transfer,
    problem,
    async pick() {
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      const failure = await pickAndRead(signal).catch(
        (error: unknown) => problemOf(error).message,
      );
      if (!signal.aborted) {
        setTransfer(undefined);
        setProblem(failure ?? undefined);
      }
    },
    cancel() {
      running.current?.abort();
      setTransfer(undefined);
      setProblem(undefined);
    },
  };
}
