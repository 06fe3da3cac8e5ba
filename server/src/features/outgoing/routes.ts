import type { outgoingRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { senderAddress } from './addresses';
import { clearBounce } from '../inbox/bouncedAddresses';
import { composeEmail } from './compose';
import { discardEmail, retryEmail } from './outbox';
import { listOutbox, lookUpAddress, showOutgoing } from './queries';

export const outgoingHandlers: Handlers<typeof outgoingRoutes> = {
  sendEmail: ({ write, member, services, body }) =>
    write(async tx => {
      const sender = { author: member, from: senderAddress(services.settings) };
      return showOutgoing(tx, member, await composeEmail(tx, sender, body));
    }),
  retryEmail: ({ write, member, params }) =>
    write(async tx =>
      showOutgoing(tx, member, await retryEmail(tx, params.id)),
    ),
  discardEmail: ({ write, params }) => write(tx => discardEmail(tx, params.id)),
  listOutbox: ({ db, member, query }) => listOutbox(db, member, query),
  lookUpAddress: ({ db, query }) => lookUpAddress(db, query.email),
  clearBounce: ({ write, params }) => write(tx => clearBounce(tx, params.id)),
};
