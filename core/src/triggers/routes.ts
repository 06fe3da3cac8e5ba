import * as z from 'zod';
import {
  listOf,
  nothingSchema,
  pageQueryFields,
  shortListQuerySchema,
} from '../api/lists';
import { defineRoutes } from '../api/route';
import { templateSchema } from '../mail/template';
import { triggerLogEntrySchema } from './firing';
import {
  newTriggerSchema,
  triggerFieldsSchema,
  triggerSchema,
} from './trigger';

export const triggerRoutes = defineRoutes({
  listTriggers: {
    summary: "All of the agency's email triggers, with their templates",
    method: 'GET',
    path: '/triggers',
    access: 'member',
    query: shortListQuerySchema,
    response: listOf(triggerSchema).extend({
      templates: z.array(templateSchema),
      /** How many more trigger emails the caller can send today. */
      leftToday: z.number(),
    }),
  },
  createTrigger: {
    summary:
      'Add an email trigger, which acts only on what happens from now on',
    method: 'POST',
    path: '/triggers',
    access: 'manager',
    body: newTriggerSchema,
    response: triggerSchema,
    status: 201,
  },
  updateTrigger: {
    summary: 'Change an email trigger, or switch it on or off',
    method: 'PATCH',
    path: '/triggers/:id',
    access: 'manager',
    body: triggerFieldsSchema.partial(),
    response: triggerSchema,
  },
  deleteTrigger: {
    summary: 'Delete an email trigger',
    method: 'DELETE',
    path: '/triggers/:id',
    access: 'manager',
    response: nothingSchema,
  },
  listTriggerLog: {
    summary: 'What triggers have sent, skipped or held, latest first',
    method: 'GET',
    path: '/trigger-log',
    access: 'manager',
    query: z.object(pageQueryFields),
    response: listOf(triggerLogEntrySchema),
  },
});
