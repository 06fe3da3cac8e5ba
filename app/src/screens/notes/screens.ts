import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type NoteParams = {
  FollowUps: undefined;
  Mentions: undefined;
};

export const noteScreens: ScreenTable<NoteParams> = {
  FollowUps: {
    component: createLazyScreen(() => import('./FollowUpsScreen')),
    path: 'follow-ups',
  },
  Mentions: {
    component: createLazyScreen(() => import('./MentionsScreen')),
    path: 'mentions',
  },
};
