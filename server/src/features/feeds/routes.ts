import type { feedRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { serializeAgency } from '../members/serializeMembership';
import { readBoardFeed } from './boards/service';
import { showOverview } from './overview';
import { replaceFeedToken } from './publishing';
import { getFeedSettings, saveFeedSettings } from './settings';
import {
  createWebhook,
  deleteWebhook,
  sendTestEvent,
  updateWebhook,
} from './webhooks/service';

export const feedHandlers: Handlers<typeof feedRoutes> = {
  getIndeedFeed: request => readBoardFeed('indeed', request),
  getLinkedInFeed: request => readBoardFeed('linkedin', request),
  getAdzunaFeed: request => readBoardFeed('adzuna', request),
  getFeedSettings: ({ db }) => getFeedSettings(db),
  updateFeedSettings: ({ write, body }) =>
    write(tx => saveFeedSettings(tx, body)),
  getFeedOverview: ({ db }) => showOverview(db),
  replaceFeedToken: ({ write, services }) =>
    write(async tx => {
      await replaceFeedToken(tx);
      return serializeAgency(services.settings, tx.agency);
    }),
  createWebhook: ({ write, services, body }) =>
    write(tx => createWebhook(tx, services.settings, body.url)),
  updateWebhook: ({ write, params, body }) =>
    write(tx => updateWebhook(tx, params.id, body)),
  async testWebhook({ db, write, services, params }) {
    const outcome = await sendTestEvent(db, services, params.id);
    return write(tx => updateWebhook(tx, params.id, outcome));
  },
  deleteWebhook: ({ write, params }) =>
    write(tx => deleteWebhook(tx, params.id)),
};
