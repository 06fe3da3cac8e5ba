import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { recordRoutes } from '../records/recordRoutes';
import { jobPatchSchema, jobSchema, newJobSchema } from './job';
import { jobStatusSchema } from './status';

const standard = recordRoutes('job', jobSchema, newJobSchema, jobPatchSchema);

export const jobRoutes = defineRoutes({
  createJob: standard.create,
  getJob: standard.get,
  updateJob: standard.update,
  deleteJob: standard.delete,
  restoreJob: standard.restore,
  changeJobStatus: {
    summary: "Change a job's status",
    method: 'PATCH',
    path: '/jobs/:id/status',
    access: 'member',
    body: z.object({ status: jobStatusSchema }),
    response: standard.update.response,
  },
});
