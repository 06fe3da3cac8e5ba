import type { ScreenTable } from '../../navigation/screenTable';
import JobScreen from './JobScreen';
import JobFormScreen from './JobFormScreen';
import StagesScreen from './StagesScreen';

export type JobParams = {
  Job: { id: string; section?: string };
  JobForm: { id?: string; clientId?: string; fix?: string } | undefined;
  Stages: undefined;
};

export const jobScreens: ScreenTable<JobParams> = {
  Job: { component: JobScreen, path: 'job/:id' },
  JobForm: { component: JobFormScreen, path: 'job-form', form: true },
  Stages: { component: StagesScreen, path: 'stages', managersOnly: true },
};
