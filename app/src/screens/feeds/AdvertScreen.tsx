import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { RecordFallback } from '../records';
import { useEditedRecord } from '../records/useEditedRecord';
import { AdvertForm } from './components/AdvertForm';

const AdvertScreen = ({
  route: { params },
}: ScreenProps<'Advert'>): ReactElement => {
  const read = useEditedRecord('job', params.id);
  return read.data ? (
    <AdvertForm job={read.data} />
  ) : (
    <RecordFallback type="job" read={read} />
  );
};

export default AdvertScreen;
