import type { ScreenTable } from '../../navigation/screenTable';
import BulkEmailScreen from '../bulk/email/BulkEmailScreen';
import InterviewScreen from '../interviews/InterviewScreen';
import InterviewsScreen from '../interviews/InterviewsScreen';
import ShortlistScreen from './ShortlistScreen';

export type ShortlistParams = {
  /** `cardIds` are joined by commas. */
  Shortlist: { jobId: string; cardIds: string };
  /** Recipients come from `useBulkEmailSelection`. */
  BulkEmail: undefined;
  Interview: { jobId: string; cardId: string; id?: string };
  Interviews: undefined;
};

export const shortlistScreens: ScreenTable<ShortlistParams> = {
  Shortlist: {
    component: ShortlistScreen,
    path: 'shortlist/:jobId/:cardIds',
    form: true,
  },
  BulkEmail: { component: BulkEmailScreen, path: 'bulk-email', form: true },
  Interview: {
    component: InterviewScreen,
    path: 'interview/:jobId/:cardId',
    form: true,
  },
  Interviews: { component: InterviewsScreen, path: 'interviews' },
};
