import { dayMs, timeAfter } from '../../clock';
import type { MailboxRow } from '../../db/tables/mailbox';
import type { Numbering } from '../../mail/imap/connection';

type Position = Pick<
  MailboxRow,
  'since' | 'uidValidity' | 'lastUid' | 'firstNewUid' | 'missed'
>;

/** Past everything that the folder holds now. */
export function endOf(folder: Numbering, since: string): Position {
  return {
    since,
    uidValidity: folder.uidValidity,
    lastUid: folder.uidNext - 1,
    firstNewUid: folder.uidNext,
    missed: [],
  };
}

/** Goes through the folder again from an earlier day. What is stored already is recognised by its content. */
export function reachBack(
  { since, lastUid, firstNewUid }: Position,
  now: string,
  days: number,
): Partial<Position> {
  const asked = timeAfter(now, -days * dayMs);
  return days > 0 && asked < since
    ? {
        since: asked,
        lastUid: 0,
        firstNewUid: Math.max(firstNewUid, lastUid + 1),
      }
    : {};
}
