import { maxPageSize } from '@deskhand/core';
import { toDay } from '../../format';
import { useAppSelector, usePagedRead, type Read } from '../../hooks';
import { useLoadAllPages } from '../../hooks/useLoadAllPages';
import { useToday } from '../notes/useToday';
import { selectInterviewsWithCards, type InterviewWithCard } from './selectors';

/** Cached interviews from today onwards, filtered by `ownerId` if given. Fetches every page. */
export function useInterviews(ownerId: string | undefined): {
  interviews: InterviewWithCard[];
  read: Read<unknown>;
} {
  const today = useToday();
  const read = usePagedRead('listInterviews', {
    query: { limit: maxPageSize },
  });
  useLoadAllPages(read);
  const interviews = useAppSelector(selectInterviewsWithCards).filter(
    interview =>
      toDay(interview.startsAt) >= today &&
      (!ownerId || interview.ownerId === ownerId),
  );
  return { interviews, read };
}
