import type { NewResume } from '@deskhand/core';
import { useAppSelector, useRead, type Read } from '../../hooks';
import { selectNewResumes } from '../../redux/inboxSelectors';

type NewResumes = {
  count: number;
  /** Oldest first; of a long list, only some. */
  resumes: NewResume[];
  read: Read<unknown>;
};

export function useNewResumes(): NewResumes {
  const read = useRead('listNewResumes', { query: {} }, { live: true });
  const resumes = useAppSelector(selectNewResumes);
  const count = read.data?.nextCursor ? read.data.total : resumes.length;
  return { count, resumes, read };
}
