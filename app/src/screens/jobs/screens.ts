import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type JobParams = {
  Job: { id: string; section?: string };
  JobForm:
    | { id?: string; clientId?: string; copyOf?: string; fix?: string }
    | undefined;
  AddCandidates: { jobId: string };
  Stages: undefined;
};

export const jobScreens: ScreenTable<JobParams> = {
  Job: {
    component: createLazyScreen(() => import('./JobScreen')),
    path: 'job/:id',
  },
  JobForm: {
    component: createLazyScreen(() => import('./JobFormScreen')),
    path: 'job-form',
    form: true,
  },
  AddCandidates: {
    component: createLazyScreen(() => import('./AddCandidatesScreen')),
    path: 'add-candidates/:jobId',
    form: true,
  },
  Stages: {
    component: createLazyScreen(() => import('./stages/StagesScreen')),
    path: 'stages',
    managersOnly: true,
  },
};
