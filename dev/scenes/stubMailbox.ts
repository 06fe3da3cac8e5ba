import type { AnswerOf, Mailbox } from '@deskhand/core';
import { subDays } from 'date-fns/subDays';
import type { Page } from 'playwright-core';

/** Stubs `GET /mailbox` and reloads `page`, because scenes run without an IMAP server. */
export async function stubMailbox(
  page: Page,
  overrides: Partial<Mailbox> = {},
): Promise<void> {
  const now = new Date();
  const json: AnswerOf<'getMailbox'> = {
    canForward: false,
    mailbox: {
      address: 'jobs@northstaffing.example.com',
      host: 'imap.example.com',
      port: 993,
      security: 'tls',
      username: null,
      folder: 'INBOX',
      since: subDays(now, 30).toISOString(),
      status: 'connected',
      failure: null,
      checkedAt: now.toISOString(),
      waiting: 0,
      missed: [],
      ...overrides,
    },
  };
  await page.route(
    url => url.pathname === '/mailbox',
    route => route.fulfill({ json }),
  );
  await page.reload();
}
