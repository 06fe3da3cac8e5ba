import type { ScreenTable } from '../../navigation/screenTable';
import AddCandidatesScreen from './AddCandidatesScreen';
import JobScreen from './JobScreen';
import JobFormScreen from './JobFormScreen';
import StagesScreen from './stages/StagesScreen';

export type JobParams = {
  Job: { id: string; section?: string };
  JobForm:
    | { id?: string; clientId?: string; copyOf?: string; fix?: string }
    | undefined;
  AddCandidates: { jobId: string };
  Stages: undefined;
};

export const jobScreens: ScreenTable<JobParams> = {
  Job: { component: JobScreen, path: 'job/:id' },
  JobForm: { component: JobFormScreen, path: 'job-form', form: true },
  AddCandidates: {
    component: AddCandidatesScreen,
    path: 'add-candidates/:jobId',
    form: true,
  },
  Stages: { component: StagesScreen, path: 'stages', managersOnly: true },
};
