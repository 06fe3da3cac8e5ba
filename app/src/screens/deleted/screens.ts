import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type DeletedParams = {
  RecentlyDeleted: undefined;
};

export const deletedScreens: ScreenTable<DeletedParams> = {
  RecentlyDeleted: {
    component: createLazyScreen(() => import('./RecentlyDeletedScreen')),
    path: 'deleted',
  },
};
