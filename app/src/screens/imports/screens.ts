import type { SheetType } from '@deskhand/core';
import type { ScreenTable } from '../../navigation/screenTable';
import ImportExportScreen from './ImportExportScreen';
import ImportScreen from './ImportScreen';
import SheetReviewScreen from './SheetReviewScreen';

export type ImportParams = {
  ImportExport: undefined;
  SheetReview: { type: SheetType; fileId: string; fileName?: string };
  Import: { id: string };
};

export const importScreens: ScreenTable<ImportParams> = {
  ImportExport: { component: ImportExportScreen, path: 'imports' },
  SheetReview: {
    component: SheetReviewScreen,
    path: 'import-sheet/:type/:fileId',
    form: true,
  },
  Import: { component: ImportScreen, path: 'import/:id' },
};
