import type { jobRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getRecord } from '../records/lookup';
import { createJob } from './create';
import { jobs } from './repository';
import { countJobs, listJobs } from './queries';
import { changeJobStatus } from './status';
import { suggestCandidates } from './suggestions/service';

export const jobHandlers: Handlers<Omit<typeof jobRoutes, 'restoreJob'>> = {
  listJobs: ({ db, query }) => listJobs(db, query),
  countJobs: ({ db, query }) => countJobs(db, query),
  createJob: ({ write, body }) => write(tx => createJob(tx, body)),
  getJob: ({ db, params }) => getRecord(db, 'job', params.id),
  updateJob: ({ write, params, body }) =>
    write(async tx =>
      jobs.edit(tx, await getRecord(tx, 'job', params.id), body),
    ),
  deleteJob: ({ write, params }) => write(tx => jobs.delete(tx, params.id)),
  changeJobStatus: ({ write, params, body }) =>
    write(async tx =>
      changeJobStatus(tx, await getRecord(tx, 'job', params.id), body.status),
    ),
  suggestCandidates: ({ db, params }) => suggestCandidates(db, params.id),
};
