import * as z from 'zod';

export const daysUntilQuiet = 7;

export const funnelStepSchema = z.object({
  stageId: z.string(),
  /** The cards that got at least this far. */
  reached: z.number(),
  /** Those that got no further and stand rejected. */
  rejected: z.number(),
  /** The median of the stays that have ended. */
  medianStayMs: z.number().nullable(),
});

export type FunnelStep = z.infer<typeof funnelStepSchema>;

export const quietJobSchema = z.object({
  id: z.string(),
  title: z.string(),
  clientName: z.string(),
  ownerId: z.string(),
  lastActivityAt: z.string(),
});
