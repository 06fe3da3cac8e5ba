import type { ScreenTable } from '../../navigation/screenTable';
import NewResumesScreen from './NewResumesScreen';
import ThreadScreen from './ThreadScreen';

export type InboxParams = {
  Thread: { id: string };
  NewResumes: undefined;
};

export const inboxScreens: ScreenTable<InboxParams> = {
  Thread: { component: ThreadScreen, path: 'thread/:id' },
  NewResumes: { component: NewResumesScreen, path: 'new-resumes' },
};
