import { setTimeout as sleep } from 'node:timers/promises';
import type { Backend } from '../../backend';
import { hourMs, minuteMs } from '../../clock';
import { AgencyDb } from '../../db/agencyDb';
import { write } from '../../db/write';
import { withFolder } from '../../mail/imap/connection';
import { nextNews } from '../../mail/imap/messages';
import { findMailbox, decryptPassword } from './account';
import { collectMail, type Watch } from './collecting';
import { endOf } from './position';
import { getHealthAfterError } from './connectionErrors';

/** Renews IDLE, serves servers without it, and retries what could not be stored. */
const recheckMs = 2 * minuteMs;

type Lease = { agencyId: string; ownerId: string };

async function findWatch(
  backend: Backend,
  { agencyId, ownerId }: Lease,
  signal: AbortSignal,
): Promise<Omit<Watch, 'interruptedUids'> | undefined> {
  const agency = await backend.database.root
    .selectFrom('agencies')
    .selectAll()
    .where('id', '=', agencyId)
    .executeTakeFirst();
  const mailbox =
    agency && (await findMailbox(new AgencyDb(backend.database, agency)));
  if (!agency || mailbox?.leaseOwnerId !== ownerId) {
    return undefined;
  }
  const save: Watch['save'] = async changes => {
    signal.throwIfAborted();
    await write(backend, { agencyId, memberId: null }, async tx => {
      const stored = await findMailbox(tx);
      if (
        stored?.revision !== mailbox.revision ||
        stored.leaseOwnerId !== ownerId
      ) {
        throw new Error(
          `Mailbox lease lost: agencyId=${agencyId}, ownerId=${ownerId}, revision=${mailbox.revision}`,
        );
      }
      await tx.update('mailboxes', mailbox, changes);
    });
    Object.assign(mailbox, changes);
  };
  return { backend, agency, mailbox, save };
}

/** Collects mail as it arrives, and ends only by throwing. */
async function follow(
  watch: Watch,
  signal: AbortSignal,
  onCaughtUp: () => void,
): Promise<never> {
  const { backend, mailbox, save } = watch;
  const password = decryptPassword(backend.settings, mailbox);
  const account = { ...mailbox, password };
  return withFolder(backend.settings, account, signal, async (folder, imap) => {
    if (folder.uidValidity !== mailbox.uidValidity) {
      await save({ ...endOf(folder, mailbox.since), lastUid: 0 });
    }
    for (;;) {
      // Listen first, so that mail arriving during a pass starts another.
      const news = nextNews(imap, recheckMs);
      await collectMail(watch, imap);
      onCaughtUp();
      await news;
    }
  });
}

/** Stays connected to an agency's mailbox until `lease` is lost or `signal` aborts. */
export async function watchMailbox(
  backend: Backend,
  lease: Lease,
  signal: AbortSignal,
): Promise<void> {
  const interruptedUids = new Set<number>();
  let failureCount = 0;
  while (!signal.aborted) {
    const watch = await findWatch(backend, lease, signal);
    if (!watch) {
      return;
    }
    let caughtUp = false;
    const health = await follow({ ...watch, interruptedUids }, signal, () => {
      caughtUp = true;
    }).catch(getHealthAfterError);
    // Servers routinely drop idle connections, so only a failed reconnection counts as a failure.
    failureCount = caughtUp ? 0 : failureCount + 1;
    if (
      failureCount > 0 &&
      !signal.aborted &&
      health.failure !== watch.mailbox.failure
    ) {
      await watch
        .save(health)
        .catch(err => backend.log.error({ err }, 'Mailbox health not saved'));
    }
    // Repeating a refused password too often can lock the account.
    const retryDelayMs =
      health.status === 'needs_password'
        ? hourMs
        : Math.min(1_000 * 2 ** failureCount, 5 * minuteMs);
    await sleep(retryDelayMs, undefined, { signal });
  }
}
