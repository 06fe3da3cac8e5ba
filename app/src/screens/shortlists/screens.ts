import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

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
    component: createLazyScreen(() => import('./ShortlistScreen')),
    path: 'shortlist/:jobId/:cardIds',
    form: true,
  },
  BulkEmail: {
    component: createLazyScreen(() => import('../bulkEmail/BulkEmailScreen')),
    path: 'bulk-email',
    form: true,
  },
  Interview: {
    component: createLazyScreen(() => import('../interviews/InterviewScreen')),
    path: 'interview/:jobId/:cardId',
    form: true,
  },
  Interviews: {
    component: createLazyScreen(() => import('../interviews/InterviewsScreen')),
    path: 'interviews',
  },
};
