import { randomUUID } from 'node:crypto';
import { isListed } from '@deskhand/core';
import { hourMs, minuteMs } from '../../../clock';
import type { WriteTx } from '../../../db/writeTx';
import { scheduleTask, type Task, type TaskContext } from '../../../tasks/task';
import { advertFor } from '../adverts';
import { siteOf } from '../site';
import { sendEvent } from './send';

export type JobEvent = 'job.published' | 'job.updated' | 'job.withdrawn';

type Delivery = {
  webhookId: string;
  jobId: string;
  event: { id: string; type: JobEvent; timestamp: string };
};

const timeoutMs = 15_000;
const retryGapsMs = [
  5_000,
  5 * minuteMs,
  30 * minuteMs,
  ...[2, 5, 10, 14, 20, 24].map(hours => hours * hourMs),
];

/** The job as it is now, or nothing if the event no longer holds: a late retry must not undo a later change. */
async function findData(
  { db, services }: TaskContext,
  { jobId, event }: Delivery,
): Promise<object | undefined> {
  const job = await db.find('jobs', jobId);
  const listed = job && isListed(job, 'postToBoards');
  if (event.type === 'job.withdrawn') {
    return listed ? undefined : { id: jobId };
  }
  return listed ? advertFor(await siteOf(db, services), job) : undefined;
}

export const deliverWebhook: Task<Delivery> = {
  kind: 'deliverWebhook',
  slots: 4,
  async run(context, delivery) {
    const { db, write, services, attempt } = context;
    const webhook = await db.find('webhooks', delivery.webhookId);
    const data = await findData(context, delivery);
    if (!webhook?.enabled || !data) {
      return undefined;
    }
    const event = { ...delivery.event, data };
    const outcome = await sendEvent(services, webhook, event, timeoutMs);
    await write(tx => tx.update('webhooks', webhook, outcome));
    const againInMs = retryGapsMs[attempt - 1];
    return outcome.failure && againInMs ? { againInMs } : undefined;
  },
};

export async function announce(
  tx: WriteTx,
  type: JobEvent,
  jobId: string,
): Promise<void> {
  for (const webhook of await tx.list('webhooks', { enabled: true })) {
    await scheduleTask(tx, deliverWebhook, {
      webhookId: webhook.id,
      jobId,
      event: { id: randomUUID(), type, timestamp: tx.now },
    });
  }
}
