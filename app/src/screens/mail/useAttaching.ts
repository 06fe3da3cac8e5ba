import { attachmentsTooLarge, mailLimits } from '@deskhand/core';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { problemOf } from '../../api/answers';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { pickFiles } from '../../services/files/filePicker';
import { sendFile } from '../files/sendFile';
import type { ResumeUpload as Upload } from '../files/useResumeUpload';
import type { Writing } from './useMailDraft';

export function useAttaching(writing: Writing): Upload {
  const syncEngine = useSyncEngine();
  const [transfer, setTransfer] = useState<Upload['transfer']>();
  const [problem, setProblem] = useState<string>();
  const running = useRef<AbortController>(undefined);
  // The user goes on typing during an upload.
  const latest = useRef(writing);
  useLayoutEffect(() => {
    latest.current = writing;
  });
  useEffect(() => () => running.current?.abort(), []);

  async function pickAndSend(signal: AbortSignal): Promise<string | void> {
    const picked = await pickFiles({ kinds: ['any'], multiple: true });
    const held = syncEngine.store.getState().cache.file;
    const all = [...picked, ...writing.draft.attachmentIds.map(id => held[id])];
    if (
      all.reduce((sum, file) => sum + (file?.size ?? 0), 0) >
      mailLimits.attachmentBytes
    ) {
      return attachmentsTooLarge;
    }
    for (const file of picked) {
      // Short of 1, which means that a resume is being read.
      const onProgress = (share: number): void =>
        setTransfer({ name: file.name, sent: share * 0.99 });
      onProgress(0);
      const { id } = await sendFile(syncEngine, file, { onProgress, signal });
      const { draft, change } = latest.current;
      change({ attachmentIds: [...draft.attachmentIds, id] });
    }
  }

  return {
    transfer,
    problem,
    async pick() {
      const { signal } = (running.current = new AbortController());
      const failure = await pickAndSend(signal).catch(
        (error: unknown) => problemOf(error).message,
      );
      setTransfer(undefined);
      setProblem(signal.aborted ? undefined : (failure ?? undefined));
    },
    cancel: () => running.current?.abort(),
  };
}
