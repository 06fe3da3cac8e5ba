import {
  awaitsReading,
  isUnreadableDocument,
  type AnswerOf,
} from '@deskhand/core';
import { useEffect, useState } from 'react';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useRead, type Read } from '../../hooks';
import { useFile } from '../files/useFile';

export type Review = AnswerOf<'getResumeReview'>;

/** Reads a resume's review, and again once a file that was still waiting its turn has been read. */
export function useReview(
  fileId: string,
  emailId: string | null,
): Read<Review> & { reading: boolean } {
  const { call } = useSyncEngine();
  const read = useRead('getResumeReview', {
    params: { id: fileId },
    query: { emailId: emailId ?? undefined },
  });
  const { data, reload } = read;
  const file = useFile(fileId);
  const wasWaiting = data && awaitsReading(data.file);
  const isWaiting = file && awaitsReading(file);

  useEffect(() => {
    if (wasWaiting && isWaiting) {
      // Asking moves it to the head of the queue. However that ends, the file's own state tells.
      call('parseResume', { params: { id: fileId } }).then(reload, reload);
    } else if (wasWaiting) {
      reload();
    }
  }, [wasWaiting, isWaiting, fileId, call, reload]);

  // A document may only have run out of time on a busy server, so it gets one more try.
  const [retriedId, setRetriedId] = useState<string>();
  const retrying =
    data && isUnreadableDocument(data.file) && retriedId !== fileId;
  useEffect(() => {
    if (retrying) {
      call('parseResume', { params: { id: fileId } })
        .then(reload, () => undefined)
        .then(() => setRetriedId(fileId));
    }
  }, [retrying, fileId, call, reload]);

  return { ...read, reading: Boolean(wasWaiting || retrying) };
}
