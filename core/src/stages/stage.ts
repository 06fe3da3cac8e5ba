import * as z from 'zod';
import { idField, requiredLine } from '../records/fields';
import { syncedFields } from '../records/record';

export const stageSchema = z.object({
  ...syncedFields('stage'),
  name: z.string(),
  order: z.number(),
  isTerminal: z.boolean(),
  /** Whether the Move sheet offers to book an interview for this stage. */
  isInterview: z.boolean(),
  /** What the stage means, whatever it is called. */
  kind: z.enum(['active', 'placed', 'rejected']),
});

export type Stage = z.infer<typeof stageSchema>;

export const maxStages = 30;

const stageNameField = requiredLine('Name required', 40);

export const stagePatchSchema = z
  .object({
    name: stageNameField,
    isTerminal: z.boolean(),
    isInterview: z.boolean(),
    /** Its new place, counted from 0. */
    order: z.number().int().min(0),
  })
  .partial();

export const newStageSchema = z.object({
  id: idField().optional(),
  name: stageNameField,
  isTerminal: z.boolean().default(false),
  isInterview: z.boolean().default(false),
});

const whyNeeded: Record<Stage['kind'], string> = {
  active: 'New candidates need a stage to start in. You can rename it.',
  placed: 'Placements are counted in this stage. You can rename it.',
  rejected: 'Rejected candidates need a stage to go to. You can rename it.',
};

/** Why a stage must stay, and stay what it is: a pipeline keeps one of each kind. */
export function whyStageIsNeeded(
  { id, kind }: Pick<Stage, 'id' | 'kind'>,
  stages: readonly Pick<Stage, 'id' | 'kind'>[],
): string | undefined {
  return stages.some(other => other.kind === kind && other.id !== id)
    ? undefined
    : whyNeeded[kind];
}
