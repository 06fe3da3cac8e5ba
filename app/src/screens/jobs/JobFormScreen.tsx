import { useState, type ReactElement } from 'react';
import { useRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { RecordFallback } from '../records';
import { EditJobForm } from './form/EditJobForm';
import { NewJobForm } from './form/NewJobForm';

const JobFormScreen = ({
  route: { params = {} },
}: ScreenProps<'JobForm'>): ReactElement => {
  const { id, copyOf, clientId, fix } = params;
  const read = useRecord('job', id ?? copyOf);
  // If a teammate deletes the job meanwhile, what has been typed stays.
  const [job, setJob] = useState(read.data);
  if (read.data && read.data !== job) {
    setJob(read.data);
  }

  if ((id || copyOf) && !job) {
    return <RecordFallback type="job" read={read} />;
  }
  return id && job ? (
    <EditJobForm job={job} fix={fix} />
  ) : (
    <NewJobForm original={job} clientId={clientId} fix={fix} />
  );
};

export default JobFormScreen;
