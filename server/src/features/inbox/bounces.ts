import { distinct } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import type { ReadMail } from '../../mail/reading/types';
import { explainReply } from '../../mail/sending/smtpReplies';
import { flagAddress } from './bouncedAddresses';

/** Puts a returned message back in the outbox as failed, owed to those it did not reach. */
export async function failBouncedEmail(
  tx: WriteTx,
  bounce: NonNullable<ReadMail['bounce']>,
): Promise<void> {
  const [email] = await tx.list('emails', {
    providerId: bounce.originalId,
    direction: 'out',
  });
  const delivery = email && (await tx.find('deliveries', email.id));
  if (!delivery) {
    return;
  }
  const everyone = [...email.to, ...email.cc];
  const named = everyone.filter(
    address => everyone.length === 1 || bounce.recipients.includes(address),
  );
  const reason = explainReply(bounce.reason);
  for (const address of named) {
    await flagAddress(tx, address, reason);
  }

  const isVague = named.length === 0;
  const owedTo = isVague ? everyone : distinct([...delivery.owedTo, ...named]);
  const othersHaveIt = owedTo.length < everyone.length ? 'some' : null;
  const reached = isVague ? 'unknown' : othersHaveIt;
  await tx.remove('tasks', email.id);
  await tx.update('deliveries', delivery, { owedTo });
  await tx.update('emails', email, {
    status: 'failed',
    reached,
    failure: isVague
      ? `It came back from one of the recipients. ${reason} Retry sends it to all of them.`
      : `Not delivered to ${owedTo.join(', ')}. ${reason}`,
  });
  if (!reached) {
    await tx.remove('activities', email.id);
  }
}
