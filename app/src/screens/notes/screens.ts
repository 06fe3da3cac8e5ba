import type { ScreenTable } from '../../navigation/screenTable';
import FollowUpsScreen from './FollowUpsScreen';
import MentionsScreen from './MentionsScreen';

export type NoteParams = {
  FollowUps: undefined;
  Mentions: undefined;
};

export const noteScreens: ScreenTable<NoteParams> = {
  FollowUps: { component: FollowUpsScreen, path: 'follow-ups' },
  Mentions: { component: MentionsScreen, path: 'mentions' },
};
