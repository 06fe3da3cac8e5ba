import type { ScreenTable } from '../../navigation/screenTable';
import RecentlyDeletedScreen from './RecentlyDeletedScreen';

export type DeletedParams = {
  RecentlyDeleted: undefined;
};

export const deletedScreens: ScreenTable<DeletedParams> = {
  RecentlyDeleted: { component: RecentlyDeletedScreen, path: 'deleted' },
};
