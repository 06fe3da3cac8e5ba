import { randomBytes, randomUUID } from 'node:crypto';
import type { Webhook } from '@deskhand/core';
import type { Services } from '../../../backend';
import type { AgencyDb } from '../../../db/agencyDb';
import type { WriteTx } from '../../../db/writeTx';
import { conflict, invalid, notFound } from '../../../errors';
import type { Result } from '../../../http/handlers';
import { PrivateHostError } from '../../../network/guardHost';
import type { Settings } from '../../../settings';
import { guardUrl, sendEvent, type Outcome } from './send';

const maxWebhooks = 10;
/** Within the 15 s after which the app gives up on a request. */
const testTimeoutMs = 10_000;

async function getWebhook(db: AgencyDb, id: string): Promise<Webhook> {
  const webhook = await db.find('webhooks', id);
  if (!webhook) {
    throw notFound('This webhook has been deleted.');
  }
  return webhook;
}

export async function createWebhook(
  tx: WriteTx,
  settings: Settings,
  url: string,
): Promise<Webhook> {
  try {
    guardUrl(settings, url);
  } catch (error) {
    throw error instanceof PrivateHostError
      ? invalid('url', error.message)
      : error;
  }
  if ((await tx.list('webhooks')).length >= maxWebhooks) {
    throw conflict(
      'too_many_webhooks',
      `An agency can have ${maxWebhooks} webhooks. Delete one first.`,
    );
  }
  return tx.insert('webhooks', {
    url,
    secret: `whsec_${randomBytes(32).toString('base64')}`,
    enabled: true,
    lastTriedAt: null,
    failure: null,
    createdAt: tx.now,
  });
}

export async function updateWebhook(
  tx: WriteTx,
  id: string,
  changes: Partial<Webhook>,
): Promise<Webhook> {
  return tx.update('webhooks', await getWebhook(tx, id), changes);
}

export async function deleteWebhook(
  tx: WriteTx,
  id: string,
): Promise<Result<'deleteWebhook'>> {
  await tx.remove('webhooks', (await getWebhook(tx, id)).id);
  return {};
}

export async function sendTestEvent(
  db: AgencyDb,
  services: Services,
  id: string,
): Promise<Outcome> {
  const timestamp = services.clock.now().toISOString();
  const event = { id: randomUUID(), type: 'webhook.test', timestamp, data: {} };
  return sendEvent(services, await getWebhook(db, id), event, testTimeoutMs);
}
