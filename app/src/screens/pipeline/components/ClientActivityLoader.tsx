import type { Job } from '@deskhand/core';
import { useRead } from '../../../hooks';

type Props = { job: Job };

/** Fetches a job's submissions, interviews and contacts. A separate component, so request state does not re-render the board. */
export const ClientActivityLoader = ({ job: { id, version } }: Props): null => {
  useRead('getClientActivity', version > 0 ? { params: { id } } : undefined);
  return null;
};
