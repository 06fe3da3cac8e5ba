import type { Application } from '@deskhand/core';
import { shallowEqual } from 'react-redux';
import { formatAppointment } from '../../format';
import { useAppSelector } from '../../hooks';
import { selectUpcomingInterviews } from '../interviews/selectors';
import { selectSubmissions } from '../shortlists/selectors';

export type ClientActivity = {
  /** The formatted start time of the next interview. */
  interviewTime?: string;
  isSentToClient?: boolean;
};

export function useClientActivity(card: Application): ClientActivity {
  const { startsAt, isSentToClient } = useAppSelector(
    state => ({
      startsAt: selectUpcomingInterviews(state, card)[0]?.startsAt,
      isSentToClient: selectSubmissions(state, card).some(one => one.sentAt),
    }),
    shallowEqual,
  );
  return {
    interviewTime: startsAt && formatAppointment(startsAt),
    isSentToClient,
  };
}
