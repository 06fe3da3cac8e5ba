import { checkJob } from '@deskhand/core';
import { deriveClientName } from '../records/clientName';
import { RecordKeeper } from '../records/recordKeeper';

export const jobs = new RecordKeeper('job', {
  check: checkJob,
  derive: deriveClientName,
});
