import type { ScreenTable } from '../../navigation/screenTable';
import NewResumesScreen from './NewResumesScreen';
import ReviewScreen from './ReviewScreen';

export type ResumeParams = {
  Review: { fileId: string; emailId: string };
  NewResumes: undefined;
};

export const resumeScreens: ScreenTable<ResumeParams> = {
  Review: { component: ReviewScreen, path: 'review/:fileId', form: true },
  NewResumes: { component: NewResumesScreen, path: 'new-resumes', form: true },
};
