import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type DuplicateParams = {
  Duplicates: undefined;
  Merge: { id: string; otherId: string };
};

export const duplicateScreens: ScreenTable<DuplicateParams> = {
  Duplicates: {
    component: createLazyScreen(() => import('./DuplicatesScreen')),
    path: 'duplicates',
  },
  Merge: {
    component: createLazyScreen(() => import('./MergeScreen')),
    path: 'merge/:id/:otherId',
  },
};
