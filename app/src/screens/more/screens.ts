import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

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
  Profile: {
    component: createLazyScreen(() => import('../profile/ProfileScreen')),
    path: 'profile',
  },
  ProfileForm: {
    component: createLazyScreen(() => import('../profile/ProfileFormScreen')),
    path: 'profile-form',
    form: true,
  },
  DeleteAccount: {
    component: createLazyScreen(() => import('../profile/DeleteAccountScreen')),
    path: 'delete-account',
  },
  Agency: {
    component: createLazyScreen(() => import('../agency/AgencyScreen')),
    path: 'agency',
    form: true,
    managersOnly: true,
  },
  About: {
    component: createLazyScreen(() => import('./AboutScreen')),
    path: 'about',
  },
  Team: {
    component: createLazyScreen(() => import('../team/TeamScreen')),
    path: 'team',
    managersOnly: true,
  },
  Sync: {
    component: createLazyScreen(() => import('../sync/SyncScreen')),
    path: 'sync',
  },
};
