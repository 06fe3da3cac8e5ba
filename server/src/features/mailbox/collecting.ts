import type { MissedMessage } from '@deskhand/core';
import type { ImapFlow } from 'imapflow';
import type { Backend } from '../../backend';
import { dayMs, minuteMs, timeAfter } from '../../clock';
import type { AgencyRow } from '../../db/tables/accounts';
import type { MailboxRow } from '../../db/tables/mailbox';
import { findMessage, searchUids } from '../../mail/imap/messages';
import { limits } from '../../mail/reading/limits';
import { receiveMail } from '../inbox/receiving';
import { healthy } from './connectionErrors';

export type Watch = {
  backend: Backend;
  agency: AgencyRow;
  /** Kept current by `save`. */
  mailbox: MailboxRow;
  /** UIDs of messages whose download was interrupted by a dropped connection. */
  interruptedUids: Set<number>;
  save(changes: Partial<MailboxRow>): Promise<void>;
};

/** So many failures point to the server, such as a full disk, rather than to the messages. */
const maxNotStored = 20;

/** A message newer than this gets a local timestamp, so that clock skew cannot sort a reply before its parent. */
const maxClockSkewMs = 10 * minuteMs;

const notStored = ({ missed }: MailboxRow): number[] =>
  missed.filter(({ reason }) => reason === 'not_stored').map(({ uid }) => uid);

async function listUnseen(
  imap: ImapFlow,
  { lastUid, firstNewUid, since }: MailboxRow,
): Promise<number[]> {
  const from = lastUid + 1;
  // IMAP searches by whole days in an unknown zone, so ask for one more.
  const older =
    from < firstNewUid
      ? await searchUids(imap, from, { since: timeAfter(since, -dayMs) })
      : [];
  return [
    ...older.filter(uid => uid < firstNewUid),
    ...(await searchUids(imap, Math.max(from, firstNewUid))),
  ];
}

async function importMessage(
  { backend, agency, mailbox, interruptedUids }: Watch,
  imap: ImapFlow,
  uid: number,
): Promise<MissedMessage | undefined> {
  const metadata = await findMessage(imap, uid, {
    size: true,
    internalDate: true,
  });
  const arrival =
    metadata?.internalDate instanceof Date
      ? metadata.internalDate
      : backend.clock.now();
  // INTERNALDATE is truncated to whole seconds.
  const arrivedBy = timeAfter(arrival, 1_000);
  const shouldImport =
    uid >= mailbox.firstNewUid ||
    arrivedBy > mailbox.since ||
    notStored(mailbox).includes(uid);
  if (!metadata || !shouldImport) {
    return undefined;
  }
  const summary = {
    uid,
    receivedAt: arrival.toISOString(),
    sizeBytes: metadata.size ?? 0,
  };
  if (summary.sizeBytes > limits.messageBytes) {
    return { ...summary, reason: 'too_large' };
  }
  try {
    const message = await findMessage(imap, uid, { source: true });
    if (!message?.source) {
      throw new Error(`IMAP FETCH returned no source for uid=${uid}`);
    }
    const ageMs = backend.clock.now().getTime() - arrival.getTime();
    await receiveMail(backend, agency, message.source, {
      receivedAt: ageMs > maxClockSkewMs ? summary.receivedAt : undefined,
      isHistory: uid < mailbox.firstNewUid && arrivedBy <= mailbox.connectedAt,
    });
    return undefined;
  } catch (err) {
    // Retry in order after the first drop. A second drop may be caused by the message, so defer it.
    if (!imap.usable && !interruptedUids.has(uid)) {
      interruptedUids.add(uid);
      throw err;
    }
    backend.log.error({ err, uid }, 'Failed to store IMAP message');
    return { ...summary, reason: 'not_stored' };
  }
}

/** One pass over the folder. A message is stored before the position moves past it, so a crash costs only a repeat. */
export async function collectMail(watch: Watch, imap: ImapFlow): Promise<void> {
  const { backend, mailbox, save } = watch;
  const isStuck = (): boolean => notStored(mailbox).length >= maxNotStored;
  // Earlier failures go last, in case one of them is what ends the connection.
  const uids = new Set([
    ...(await listUnseen(imap, mailbox)),
    ...notStored(mailbox),
  ]);
  let waiting = uids.size;
  let paused = false;
  if (waiting > 0) {
    await save({ waiting, ...(!isStuck() && healthy) });
  }
  for (const uid of uids) {
    const isNext = uid > mailbox.lastUid;
    paused ||= isNext && isStuck();
    if (paused && !notStored(mailbox).includes(uid)) {
      continue;
    }
    const miss = await importMessage(watch, imap, uid);
    await save({
      ...(isNext && !paused && { lastUid: uid }),
      waiting: --waiting,
      missed: mailbox.missed.filter(m => m.uid !== uid).concat(miss ?? []),
    });
  }
  if (isStuck()) {
    await save({
      status: 'failing',
      failure:
        "Deskhand's server can't store mail. It may be out of space. New mail waits in the mailbox.",
    });
  } else if (paused) {
    await collectMail(watch, imap);
  } else {
    await save({ ...healthy, checkedAt: backend.clock.now().toISOString() });
  }
}
