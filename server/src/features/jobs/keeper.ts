import { checkJob } from '@deskhand/core';
import { republishJob } from '../feeds/publishing';
import { deriveClientName } from '../records/clientName';
import { RecordKeeper } from '../records/recordKeeper';

export const jobs = new RecordKeeper('job', {
  check: checkJob,
  derive: deriveClientName,
  afterSave: republishJob,
});
