import type { NewResume } from '@deskhand/core';
import { useEffect, useState } from 'react';
import type { Read } from '../../hooks';
import { useNewResumes } from '../inbox/useNewResumes';

type Triage = {
  current: NewResume | undefined;
  left: number;
  /** True for a moment after `finish`, so that a double tap cannot save the next resume unseen. */
  pausing: boolean;
  read: Read<unknown>;
  finish(): void;
  /** Absent when there is no other resume to go to. */
  skip?: () => void;
};

const pauseMs = 300;

/** Steps through the waiting resumes. The one on show stays until the user is done with it, whatever teammates do. */
export function useTriage(): Triage {
  const { resumes, count, read } = useNewResumes();
  // By identity, so that one brought back with Undo counts as new.
  const [finished, setFinished] = useState<NewResume[]>([]);
  const [current, setCurrent] = useState<NewResume>();
  const [pausing, setPausing] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPausing(false), pauseMs);
    return () => clearTimeout(timer);
  }, [pausing]);

  const waiting = resumes.filter(resume => !finished.includes(resume));
  if (!current && waiting[0]) {
    setCurrent(waiting[0]);
  }
  const at = waiting.findIndex(({ id }) => id === current?.id);
  const next = waiting[at + 1] ?? (at === 0 ? undefined : waiting[0]);

  return {
    current,
    left: Math.max(count - (resumes.length - waiting.length), 1),
    pausing,
    read,
    finish() {
      setPausing(true);
      setFinished(finished.concat(current ?? []));
      setCurrent(next);
    },
    skip: next && (() => setCurrent(next)),
  };
}
