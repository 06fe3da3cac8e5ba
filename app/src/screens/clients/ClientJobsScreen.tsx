import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { ClientListPage } from './components/ClientListPage';
import { JobRow } from './components/JobRow';
import { useClientJobs } from './useClientJobs';

const ClientJobsScreen = ({
  route,
}: ScreenProps<'ClientJobs'>): ReactElement => {
  const { open } = useScreens();
  const clientId = route.params.id;
  const { jobs, read } = useClientJobs(clientId);
  return (
    <ClientListPage
      list="jobs"
      clientId={clientId}
      items={jobs}
      read={read}
      renderRow={job => <JobRow job={job} />}
      onAdd={() => open('JobForm', { clientId })}
    />
  );
};

export default ClientJobsScreen;
