import type { MailboxLogin } from '@deskhand/core';
import { write } from '../../db/write';
import { noLease } from '../../features/mailbox/leases';
import { endOf } from '../../features/mailbox/position';
import {
  getHealthAfterError,
  LostKeyError,
} from '../../features/mailbox/connectionErrors';
import type { RouteSamples, SampleWorld } from '../samples';

/** A mailbox whose password can't be read, so no value that a test swaps in is ever connected to. */
async function addMailbox({
  server,
  manager,
  marker,
}: SampleWorld): Promise<MailboxLogin> {
  const login: MailboxLogin = {
    address: `${marker.toLowerCase()}@example.com`,
    host: '127.0.0.1',
    port: server.inboundPort,
    security: 'tls',
    username: null,
  };
  const actor = { agencyId: manager.agency.id, memberId: null };
  await write(server.backend, actor, async tx => {
    await tx.remove('mailboxes', 'sample');
    await tx.insert('mailboxes', {
      ...login,
      ...endOf({ uidValidity: '1', uidNext: 1 }, tx.now),
      ...getHealthAfterError(new LostKeyError()),
      ...noLease,
      id: 'sample',
      folder: 'INBOX',
      sealedPassword: '',
      revision: 0,
      connectedAt: tx.now,
      checkedAt: tx.now,
      waiting: 0,
    });
  });
  return login;
}

async function connected(world: SampleWorld): Promise<object> {
  await addMailbox(world);
  return {};
}

export const samples: RouteSamples = {
  getMailbox: connected,
  connectMailbox: async world => ({ body: await addMailbox(world) }),
  checkMailbox: connected,
  fetchOlderMail: async world => ({
    ...(await connected(world)),
    body: { olderDays: 30 },
  }),
  dismissOversizedMail: connected,
  disconnectMailbox: connected,
};
