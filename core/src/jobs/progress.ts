import type { Stage } from '../stages/stage';
import type { Job } from './job';

/** How many cards a job has in stages of one kind, or in all. */
export function countCards(
  { stageCounts }: Pick<Job, 'stageCounts'>,
  stages: readonly Pick<Stage, 'id' | 'kind'>[],
  kind?: Stage['kind'],
): number {
  return stages
    .filter(stage => !kind || stage.kind === kind)
    .reduce((sum, { id }) => sum + (stageCounts[id] ?? 0), 0);
}
