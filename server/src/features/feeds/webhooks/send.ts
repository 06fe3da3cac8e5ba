import http from 'node:http';
import https from 'node:https';
import type { Webhook } from '@deskhand/core';
import type { Services } from '../../../backend';
import { guardHost, PrivateHostError } from '../../../network/guardHost';
import type { Settings } from '../../../settings';

type Event = { id: string; type: string; timestamp: string; data: object };

/** What one try changes in its webhook. */
export type Outcome = Pick<Webhook, 'lastTriedAt' | 'failure'> & {
  enabled?: false;
};

export function guardUrl(
  settings: Settings,
  url: string,
): ReturnType<typeof guardHost> {
  // A URL puts an IPv6 address in brackets.
  return guardHost(settings, new URL(url).hostname.replace(/[[\]]/g, ''));
}

/** Gives the status alone. No redirect is followed, and the answer's body is never read. */
function post(
  url: string,
  options: http.RequestOptions,
  body: string,
): Promise<number> {
  const { request } = new URL(url).protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    // A pooled connection could be one that the guard never saw.
    request(url, { ...options, method: 'POST', agent: false }, answer => {
      resolve(answer.statusCode ?? 0);
      answer.destroy();
    })
      .on('error', reject)
      .end(body);
  });
}

function explain(error: NodeJS.ErrnoException): string {
  if (error instanceof PrivateHostError) {
    return error.message;
  }
  return error.name === 'AbortError'
    ? 'It took too long to answer.'
    : `It couldn't be reached (${error.code ?? error.message}).`;
}

function judge(status: number): Omit<Outcome, 'lastTriedAt'> {
  if (status === 410) {
    return {
      failure: 'It answered 410, so it was switched off.',
      enabled: false,
    };
  }
  const accepted = status >= 200 && status < 300;
  return { failure: accepted ? null : `It answered ${status}.` };
}

/** One try, signed as the Standard Webhooks specification says. */
export async function sendEvent(
  { settings, clock }: Services,
  { url, secret }: Webhook,
  { id, ...event }: Event,
  timeoutMs: number,
): Promise<Outcome> {
  const { Webhook: Signer } = await import('standardwebhooks');
  const now = clock.now();
  const body = JSON.stringify(event);
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Deskhand',
    'webhook-id': id,
    'webhook-timestamp': Math.floor(now.getTime() / 1000),
    'webhook-signature': new Signer(secret).sign(id, now, body),
  };
  const lastTriedAt = now.toISOString();
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const options = { ...guardUrl(settings, url), headers, signal };
    return { lastTriedAt, ...judge(await post(url, options, body)) };
  } catch (error) {
    return { lastTriedAt, failure: explain(error as Error) };
  }
}
