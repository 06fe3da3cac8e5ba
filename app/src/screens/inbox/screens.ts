import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type InboxParams = {
  /** `savedId` is a candidate who was just saved from it, and is in no job yet. */
  Thread: { id: string; savedId?: string };
};

export const inboxScreens: ScreenTable<InboxParams> = {
  Thread: {
    component: createLazyScreen(() => import('./ThreadScreen')),
    path: 'thread/:id',
  },
};
