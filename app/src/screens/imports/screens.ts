import type { SheetType } from '@deskhand/core';
import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type ImportParams = {
  ImportExport: undefined;
  SheetReview: { type: SheetType; fileId: string; fileName?: string };
  Import: { id: string };
};

export const importScreens: ScreenTable<ImportParams> = {
  ImportExport: {
    component: createLazyScreen(() => import('./ImportExportScreen')),
    path: 'imports',
  },
  SheetReview: {
    component: createLazyScreen(() => import('./SheetReviewScreen')),
    path: 'import-sheet/:type/:fileId',
    form: true,
  },
  Import: {
    component: createLazyScreen(() => import('./ImportScreen')),
    path: 'import/:id',
  },
};
