import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { WithCards } from '../records/WithCards';
import { ShortlistForm } from './components/ShortlistForm';

const ShortlistScreen = ({
  route: { params },
}: ScreenProps<'Shortlist'>): ReactElement => (
  <WithCards jobId={params.jobId} ids={params.cardIds.split(',')}>
    {(job, cards) => <ShortlistForm job={job} cards={cards} />}
  </WithCards>
);

export default ShortlistScreen;
