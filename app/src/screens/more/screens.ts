import type { ScreenTable } from '../../navigation/screenTable';
import AgencyScreen from '../agency/AgencyScreen';
import DeleteAccountScreen from '../profile/DeleteAccountScreen';
import ProfileFormScreen from '../profile/ProfileFormScreen';
import ProfileScreen from '../profile/ProfileScreen';
import SyncScreen from '../sync/SyncScreen';
import TeamScreen from '../team/TeamScreen';
import AboutScreen from './AboutScreen';

export type MoreParams = {
  Profile: undefined;
  ProfileForm: undefined;
  DeleteAccount: undefined;
  Agency: undefined;
  About: undefined;
  Team: undefined;
  Sync: undefined;
};

export const moreScreens: ScreenTable<MoreParams> = {
  Profile: { component: ProfileScreen, path: 'profile' },
  ProfileForm: {
    component: ProfileFormScreen,
    path: 'profile-form',
    form: true,
  },
  DeleteAccount: { component: DeleteAccountScreen, path: 'delete-account' },
  Agency: {
    component: AgencyScreen,
    path: 'agency',
    form: true,
    managersOnly: true,
  },
  About: { component: AboutScreen, path: 'about' },
  Team: { component: TeamScreen, path: 'team', managersOnly: true },
  Sync: { component: SyncScreen, path: 'sync' },
};
