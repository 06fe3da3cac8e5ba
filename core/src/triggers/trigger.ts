import * as z from 'zod';
import type { FieldErrors } from '../api/errors';
import { jobStatusSchema } from '../jobs/status';
import { placeholdersIn, type Placeholder } from '../mail/placeholders';
import type { Template } from '../mail/template';
import { idField, line, orBlank } from '../records/fields';
import { syncedFields } from '../records/record';

export const triggerEvents = [
  'stage_entered',
  'candidate_created',
  'job_status_changed',
] as const;
export type TriggerEvent = (typeof triggerEvents)[number];

/** No job ever changes to draft. */
export const triggerStatuses = jobStatusSchema.exclude(['draft']).options;

export const triggerHoldMs = 20_000;
export const triggerMailPerDay = 200;

export const triggerSchema = z.object({
  ...syncedFields('trigger'),
  event: z.enum(triggerEvents),
  /** A stage's id or a job status, as the event needs. */
  targetValue: z.string().nullable(),
  templateId: z.string(),
  enabled: z.boolean(),
});
export type Trigger = z.infer<typeof triggerSchema>;

export const triggerFieldsSchema = z.object({
  event: z.enum(triggerEvents, 'Choose an event'),
  targetValue: orBlank(line().toLowerCase()),
  templateId: idField('Choose a template'),
  enabled: z.boolean(),
});
export type TriggerFields = z.infer<typeof triggerFieldsSchema>;

export const newTriggerSchema = triggerFieldsSchema.extend({
  id: idField().optional(),
  targetValue: triggerFieldsSchema.shape.targetValue.default(null),
  enabled: z.boolean().default(true),
});

type PlaceholderScope = { hasJob: boolean };

/** Whether mail to a candidate has a value for this placeholder. */
export function isFillable(
  name: Placeholder,
  { hasJob }: PlaceholderScope,
): boolean {
  return !(hasJob ? /^contact\./ : /^(contact|job|client)\./).test(name);
}

export function findUnfillable(
  { subject, body }: Pick<Template, 'subject' | 'body'>,
  scope: PlaceholderScope,
): Placeholder | undefined {
  return placeholdersIn(`${subject}\n${body}`).find(
    name => !isFillable(name, scope),
  );
}

/** The rules across a trigger's fields. */
export function checkTrigger(
  { event, targetValue }: Pick<Trigger, 'event' | 'targetValue'>,
  template: Pick<Template, 'subject' | 'body'> | undefined,
): FieldErrors {
  const errors: FieldErrors = {};
  if (event === 'stage_entered' && !targetValue) {
    errors.targetValue = 'Choose a stage';
  }
  if (
    event === 'job_status_changed' &&
    !triggerStatuses.some(status => status === targetValue)
  ) {
    errors.targetValue = 'Choose a status';
  }
  const unfillable =
    template &&
    findUnfillable(template, { hasJob: event !== 'candidate_created' });
  if (unfillable) {
    errors.templateId = `This template uses {{${unfillable}}}, which this event can't fill in`;
  }
  return errors;
}
