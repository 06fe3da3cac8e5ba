import type { ScreenTable } from '../../navigation/screenTable';
import NewResumesScreen from '../resumes/NewResumesScreen';
import ReviewScreen from '../resumes/ReviewScreen';
import ThreadScreen from './ThreadScreen';

export type InboxParams = {
  /** `savedId` is a candidate who was just saved from it, and is in no job yet. */
  Thread: { id: string; savedId?: string };
  Review: { fileId: string; emailId: string };
  NewResumes: undefined;
};

export const inboxScreens: ScreenTable<InboxParams> = {
  Thread: { component: ThreadScreen, path: 'thread/:id' },
  Review: { component: ReviewScreen, path: 'review/:fileId', form: true },
  NewResumes: { component: NewResumesScreen, path: 'new-resumes', form: true },
};
