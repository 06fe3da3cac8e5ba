import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';
import type { ReviewParams } from './review/reviewParams';

export type PipelineParams = {
  ReviewStage: ReviewParams;
  Placement: { jobId: string; id: string };
};

export const pipelineScreens: ScreenTable<PipelineParams> = {
  ReviewStage: {
    component: createLazyScreen(() => import('./review/ReviewStageScreen')),
    path: 'review-stage/:jobId/:stageId',
    form: true,
  },
  Placement: {
    component: createLazyScreen(() => import('./PlacementScreen')),
    path: 'placement/:jobId/:id',
    form: true,
  },
};
