import type { ScreenTable } from '../../navigation/screenTable';
import PlacementScreen from './PlacementScreen';
import type { ReviewParams } from './review/reviewParams';
import ReviewStageScreen from './review/ReviewStageScreen';

export type PipelineParams = {
  ReviewStage: ReviewParams;
  Placement: { jobId: string; id: string };
};

export const pipelineScreens: ScreenTable<PipelineParams> = {
  ReviewStage: {
    component: ReviewStageScreen,
    path: 'review-stage/:jobId/:stageId',
    form: true,
  },
  Placement: {
    component: PlacementScreen,
    path: 'placement/:jobId/:id',
    form: true,
  },
};
