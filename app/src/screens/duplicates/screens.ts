import type { ScreenTable } from '../../navigation/screenTable';
import DuplicatesScreen from './DuplicatesScreen';
import MergeScreen from './MergeScreen';

export type DuplicateParams = {
  Duplicates: undefined;
  Merge: { id: string; otherId: string };
};

export const duplicateScreens: ScreenTable<DuplicateParams> = {
  Duplicates: { component: DuplicatesScreen, path: 'duplicates' },
  Merge: { component: MergeScreen, path: 'merge/:id/:otherId' },
};
