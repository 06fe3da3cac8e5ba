import { setTimeout as sleep } from 'node:timers/promises';
import type { Backend } from '../../backend';
import { hourMs, minuteMs } from '../../clock';
import { AgencyDb } from '../../db/agencyDb';
import { write } from '../../db/write';
import { withFolder } from '../../mail/imap/connection';
import { nextNews } from '../../mail/imap/messages';
import { findMailbox, passwordOf } from './account';
import { collectMail, type Watch } from './collecting';
import { endOf } from './position';
import { healthAfter } from './trouble';

/** Renews IDLE, serves servers without it, and retries what could not be stored. */
const recheckMs = 2 * minuteMs;

async function findWatch(
  backend: Backend,
  agencyId: string,
  signal: AbortSignal,
): Promise<Watch | undefined> {
  const agency = await backend.database.root
    .selectFrom('agencies')
    .selectAll()
    .where('id', '=', agencyId)
    .executeTakeFirst();
  const mailbox =
    agency && (await findMailbox(new AgencyDb(backend.database, agency)));
  if (!agency || !mailbox) {
    return undefined;
  }
  const save: Watch['save'] = async changes => {
    signal.throwIfAborted();
    await write(backend, { agencyId, memberId: null }, async tx => {
      if ((await findMailbox(tx))?.revision !== mailbox.revision) {
        throw new Error('The mailbox has been changed or removed');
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
  const password = passwordOf(backend.settings, mailbox);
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

/** Stays connected to an agency's mailbox for as long as it has one, or until the signal aborts. */
export async function watchMailbox(
  backend: Backend,
  agencyId: string,
  signal: AbortSignal,
): Promise<void> {
  let failures = 0;
  while (!signal.aborted) {
    const watch = await findWatch(backend, agencyId, signal);
    if (!watch) {
      return;
    }
    let caughtUp = false;
    const health = await follow(watch, signal, () => {
      caughtUp = true;
    }).catch(healthAfter);
    // Servers drop good connections all the time; only a failed return is news.
    failures = caughtUp ? 0 : failures + 1;
    if (
      failures > 0 &&
      !signal.aborted &&
      health.failure !== watch.mailbox.failure
    ) {
      await watch
        .save(health)
        .catch(err => backend.log.error({ err }, 'Mailbox health not saved'));
    }
    // Repeating a refused password too often can lock the account.
    const gapMs =
      health.status === 'needs_password'
        ? hourMs
        : Math.min(1_000 * 2 ** failures, 5 * minuteMs);
    await sleep(gapMs, undefined, { signal });
  }
}
