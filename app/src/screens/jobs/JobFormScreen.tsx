import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { RecordFallback } from '../records';
import { useEditedRecord } from '../records/useEditedRecord';
import { EditJobForm } from './form/EditJobForm';
import { NewJobForm } from './form/NewJobForm';

const JobFormScreen = ({
  route: { params = {} },
}: ScreenProps<'JobForm'>): ReactElement => {
  const { id, copyOf, clientId, fix } = params;
  const read = useEditedRecord('job', id ?? copyOf);
  const job = read.data;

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
