import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type ResumeParams = {
  Review: { fileId: string; emailId: string };
  NewResumes: undefined;
};

export const resumeScreens: ScreenTable<ResumeParams> = {
  Review: {
    component: createLazyScreen(() => import('./ReviewScreen')),
    path: 'review/:fileId',
    form: true,
  },
  NewResumes: {
    component: createLazyScreen(() => import('./NewResumesScreen')),
    path: 'new-resumes',
    form: true,
  },
};
