import type { RequestOf, Trigger, TriggerEvent } from '@deskhand/core';
import type { ApiClient } from './apiClient';

/** A trigger that is on, with a template of its own. */
export async function addTrigger(
  manager: ApiClient,
  event: TriggerEvent,
  targetValue: string | null = null,
  wording: Partial<RequestOf<'createTemplate'>['body']> = {},
): Promise<Trigger> {
  const { id: templateId } = await manager.call('createTemplate', {
    body: {
      name: 'Update',
      subject: 'An update',
      body: 'Hi {{candidate.firstName}},',
      ...wording,
    },
  });
  return manager.call('createTrigger', {
    body: { event, targetValue, templateId },
  });
}
