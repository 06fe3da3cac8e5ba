import type { NewResume } from '@deskhand/core';
import { useState } from 'react';
import type { Read } from '../../hooks';
import { useNewResumes } from '../inbox/useNewResumes';

type Triage = {
  current: NewResume | undefined;
  left: number;
  read: Read<unknown>;
  finish(): void;
  /** Absent when there is no other resume to go to. */
  skip?: () => void;
};

/** Steps through the waiting resumes. The one on show stays until the user is done with it, whatever teammates do. */
export function useTriage(): Triage {
  const { resumes, count, read } = useNewResumes();
  const [finishedIds, setFinishedIds] = useState<string[]>([]);
  const [current, setCurrent] = useState<NewResume>();
  const waiting = resumes.filter(({ id }) => !finishedIds.includes(id));
  if (!current && waiting[0]) {
    setCurrent(waiting[0]);
  }
  const at = waiting.findIndex(({ id }) => id === current?.id);
  const next = waiting[at + 1] ?? (at === 0 ? undefined : waiting[0]);

  return {
    current,
    left: Math.max(count - (resumes.length - waiting.length), 1),
    read,
    finish() {
      setFinishedIds(finishedIds.concat(current?.id ?? []));
      setCurrent(next);
    },
    skip: next && (() => setCurrent(next)),
  };
}
