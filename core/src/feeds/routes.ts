import * as z from 'zod';
import { agencySchema } from '../accounts/agency';
import { nothingSchema } from '../api/lists';
import { defineRoutes } from '../api/route';
import { jobBoards, jobGaps } from './boards';
import { feedSettingsPatchSchema, feedSettingsSchema } from './feedSettings';
import { boardFeedRoutes } from './publicRoutes';
import { newWebhookSchema, webhookSchema } from './webhook';

const incompleteJobSchema = z.object({
  id: z.string(),
  title: z.string(),
  gaps: z.array(z.enum(jobGaps)),
});

export const feedRoutes = defineRoutes({
  ...boardFeedRoutes,
  getFeedSettings: {
    summary: "The careers page's look, and which board feeds are on",
    method: 'GET',
    path: '/feed-settings',
    access: 'member',
    response: feedSettingsSchema,
  },
  updateFeedSettings: {
    summary: "Change the careers page's look or a board's feed",
    method: 'PATCH',
    path: '/feed-settings',
    access: 'manager',
    body: feedSettingsPatchSchema,
    response: feedSettingsSchema,
  },
  getFeedOverview: {
    summary: 'What each feed holds and lacks, its last read, and the webhooks',
    method: 'GET',
    path: '/feed-overview',
    access: 'manager',
    response: z.object({
      settings: feedSettingsSchema,
      websiteJobCount: z.number(),
      boardJobCount: z.number(),
      boards: z.array(
        z.object({
          board: z.enum(jobBoards),
          lastReadAt: z.string().nullable(),
          incomplete: z.array(incompleteJobSchema),
        }),
      ),
      webhooks: z.array(webhookSchema),
    }),
  },
  replaceFeedToken: {
    summary: 'Give every public page and feed a new address, and end the old',
    method: 'POST',
    path: '/feed-token',
    access: 'manager',
    response: agencySchema,
  },
  createWebhook: {
    summary:
      'Have an address told when a job enters, changes in or leaves the board feeds',
    method: 'POST',
    path: '/webhooks',
    access: 'manager',
    body: newWebhookSchema,
    response: webhookSchema,
    status: 201,
  },
  updateWebhook: {
    summary: 'Switch a webhook on or off',
    method: 'PATCH',
    path: '/webhooks/:id',
    access: 'manager',
    body: z.object({ enabled: z.boolean() }).partial(),
    response: webhookSchema,
  },
  testWebhook: {
    summary: 'Send a webhook.test event now; `failure` tells how it went',
    method: 'POST',
    path: '/webhooks/:id/test',
    access: 'manager',
    response: webhookSchema,
  },
  deleteWebhook: {
    summary: 'Delete a webhook, with whatever waits to be sent to it',
    method: 'DELETE',
    path: '/webhooks/:id',
    access: 'manager',
    response: nothingSchema,
  },
});
