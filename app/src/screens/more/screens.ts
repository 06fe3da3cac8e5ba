import type { ScreenTable } from '../../navigation/screenTable';
import SyncScreen from '../sync/SyncScreen';
import TeamScreen from '../team/TeamScreen';

export type MoreParams = { Team: undefined; Sync: undefined };

export const moreScreens: ScreenTable<MoreParams> = {
  Team: { component: TeamScreen, path: 'team', managersOnly: true },
  Sync: { component: SyncScreen, path: 'sync' },
};
