import { checkJob } from '@deskhand/core';
import { republishJob } from '../feeds/publishing';
import { deriveClientName } from '../records/clientName';
import { RecordRepository } from '../records/recordRepository';

export const jobs = new RecordRepository('job', {
  check: checkJob,
  derive: deriveClientName,
  afterSave: republishJob,
});
