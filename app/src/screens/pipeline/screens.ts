import type { ScreenTable } from '../../navigation/screenTable';

export type PipelineParams = Record<never, never>;

export const pipelineScreens: ScreenTable<PipelineParams> = {};
